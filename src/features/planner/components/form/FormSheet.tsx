import type { ReactElement } from 'react';
import { useRegion } from '../../../../api/region';
import {
  setTripPreferences,
  updateTripOptions,
  useTripOptions,
} from '../../hooks/useTripOptions';
import { updatePlanForm, usePlanFormStore } from '../../store/planForm';
import type { TripOptions, TripTime } from '../../types';
import { OptionsSheet } from './OptionsSheet';
import { TimeSheet } from './TimeSheet';

export type FormSheetName = 'time' | 'options';

interface FormSheetProps {
  name: FormSheetName;
  onClose: () => void;
}

/** Connects the time sheet or the options sheet to the plan form. */
export function FormSheet({ name, onClose }: FormSheetProps): ReactElement {
  const currentTime = usePlanFormStore(form => form.time);
  const options = useTripOptions();
  const region = useRegion().data;

  function applyTime(time: TripTime): void {
    updatePlanForm({ time });
    onClose();
  }

  function applyOptions({
    modeChoices,
    hasOwnBike,
    preferences,
  }: TripOptions): void {
    setTripPreferences(preferences);
    updateTripOptions({ modeChoices, hasOwnBike });
    onClose();
  }

  return name === 'time' ? (
    <TimeSheet
      initialTime={currentTime}
      onApply={applyTime}
      onClose={onClose}
    />
  ) : (
    <OptionsSheet
      initialOptions={options}
      region={region}
      onApply={applyOptions}
    />
  );
}
