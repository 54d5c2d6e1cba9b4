import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Coordinate, Endpoint } from '../../../types/geometry';
import type { PlanStackScreenProps } from '../../../types/navigation';
import {
  updatePlanForm,
  usePlanFormStore,
  type PlanForm,
} from '../store/planForm';
import type { EndpointField } from '../types';
import { getTripOptions } from './useTripOptions';
import { prefetchTripResults } from './useTripResults';

const FIELD_ORDER: EndpointField[] = ['destination', 'origin'];

interface PlanSubmission {
  /** The field whose place search is open. */
  editedField: EndpointField | null;
  setEditedField: (field: EndpointField | null) => void;
  /** Applies `changes`. Once there is a destination, asks for a missing endpoint or opens the results. */
  submitForm: (changes?: Partial<PlanForm>) => void;
}

/** Without location, the current position counts as an empty field. */
export function getUsableEndpoint(
  endpoint: Endpoint | null,
  hasLocation: boolean,
): Endpoint | null {
  return endpoint?.kind === 'currentPosition' && !hasLocation ? null : endpoint;
}

export function usePlanSubmission(
  hasLocation: boolean,
  position: Coordinate | null,
): PlanSubmission {
  const navigation =
    useNavigation<PlanStackScreenProps<'Plan'>['navigation']>();
  const [editedField, setEditedField] = useState<EndpointField | null>(null);

  const submitForm = useCallback(
    (changes: Partial<PlanForm> = {}) => {
      updatePlanForm(changes);

      const form = usePlanFormStore.getState();
      const { origin, destination, time } = form;
      const missingField = FIELD_ORDER.find(
        field => !getUsableEndpoint(form[field], hasLocation),
      );

      setEditedField(destination && missingField ? missingField : null);
      if (origin && destination && !missingField) {
        prefetchTripResults(
          { origin, destination, time, options: getTripOptions() },
          position,
        );
        navigation.navigate('PlanResults');
      }
    },
    [hasLocation, navigation, position],
  );

  return { editedField, setEditedField, submitForm };
}
