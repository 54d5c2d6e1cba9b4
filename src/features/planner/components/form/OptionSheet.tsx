import type { ReactElement } from 'react';
import { useRegion } from '../../../../api/region';
import { updateTripOptions, useTripOptions } from '../../hooks/useTripOptions';
import { updatePlanForm, usePlanFormStore } from '../../store/planForm';
import type { TripOptions, TripTime } from '../../types';
import { ModeSheet } from './ModeSheet';
import { TimeSheet } from './TimeSheet';

export type OptionSheetName = 'time' | 'modes';

interface OptionSheetProps {
  name: OptionSheetName;
  onClose: () => void;
}

/** Connects the time sheet or the mode sheet to the plan form. */
export function OptionSheet({ name, onClose }: OptionSheetProps): ReactElement {
  const currentTime = usePlanFormStore(form => form.time);
  const options = useTripOptions();
  const region = useRegion().data;

  function applyTime(time: TripTime): void {
    updatePlanForm({ time });
    onClose();
  }

  function applyModes({ modeChoices, hasOwnBike }: TripOptions): void {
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
    <ModeSheet
      initialOptions={options}
      region={region}
      onApply={applyModes}
      onClose={onClose}
    />
  );
}
