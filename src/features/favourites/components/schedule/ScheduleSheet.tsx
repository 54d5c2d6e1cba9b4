import type { ReactElement } from 'react';
import type { Schemas } from '../../../../api/types';
import { useReminderPrompt } from '../../../../hooks/useReminderPrompt';
import {
  setCommuteReminder,
  useReminderStore,
} from '../../../../store/reminders';
import type { TripTime } from '../../../../types/trip';
import { useSubmitChange } from '../../hooks/queries';
import type { JourneySchedule } from '../../types';
import { suggestSchedule } from '../../utils/scheduleSuggestion';
import { ScheduleSheetView } from './ScheduleSheet.view';

interface ScheduleSheetProps {
  journey: Schemas['JourneyFavourite'];
  /** The time of the search that found a journey without a schedule. */
  searchTime?: TripTime;
  onClose: () => void;
}

/** Edits the schedule of a favourite journey, and whether this device reminds of it. */
export function ScheduleSheet({
  journey: { id, label, schedule },
  searchTime,
  onClose,
}: ScheduleSheetProps): ReactElement {
  const submitChange = useSubmitChange();
  const promptPermission = useReminderPrompt();
  const hasInitialReminder = useReminderStore(({ commuteIds }) =>
    commuteIds.includes(id),
  );

  function saveSchedule(
    newSchedule: JourneySchedule | null,
    hasReminder: boolean,
  ): void {
    submitChange({ type: 'update', id, update: { schedule: newSchedule } });
    setCommuteReminder(id, hasReminder);
    onClose();
    if (hasReminder) {
      promptPermission();
    }
  }

  return (
    <ScheduleSheetView
      name={label}
      initialSchedule={schedule ?? suggestSchedule(searchTime)}
      hasInitialReminder={hasInitialReminder}
      onSave={saveSchedule}
      onRemove={schedule ? () => saveSchedule(null, false) : undefined}
      onClose={onClose}
    />
  );
}
