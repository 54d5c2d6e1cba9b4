import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../../components/ui';
import { moment } from '../../../../i18n/moment';
import { useServices } from '../../../../services';
import { getCurrentTime } from '../../../../store/clock';
import {
  formatDay,
  formatLongDate,
  formatShortDate,
  type Instant,
} from '../../../../utils/dateFormat';
import { joinPhrases } from '../../../../utils/textJoin';
import { toServiceDate } from '../../utils/serviceDate';

const SHORTCUT_DAY_OFFSETS = [0, 1, 2];

interface DateChipsProps {
  serviceDate: string;
  lastServiceDate: string | null;
  onSelect: (serviceDate: string) => void;
}

export function DateChips({
  serviceDate,
  lastServiceDate,
  onSelect,
}: DateChipsProps): ReactElement {
  const { t } = useTranslation('stops');
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const now = getCurrentTime();
  const shortcutDates = SHORTCUT_DAY_OFFSETS.map(dayOffset =>
    toServiceDate(now, dayOffset),
  );
  const isOtherDate = !shortcutDates.includes(serviceDate);
  // Another date widens its chip, which the last shortcut would push off-screen.
  const visibleDates = isOtherDate ? shortcutDates.slice(0, -1) : shortcutDates;

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    onSelect(toServiceDate(date));
  }

  return (
    <>
      <ChipRow>
        {visibleDates.map(date => (
          <Chip
            key={date}
            role="radio"
            label={formatDay(date, now, formatWeekday)}
            accessibilityLabel={formatDay(date, now, formatLongDate)}
            isSelected={date === serviceDate}
            onPress={() => onSelect(date)}
          />
        ))}
        <Chip
          icon={Calendar}
          label={
            isOtherDate ? formatShortDate(serviceDate) : t('timetable.date')
          }
          accessibilityLabel={joinPhrases([
            t('timetable.chooseDate'),
            isOtherDate && formatLongDate(serviceDate),
          ])}
          isSelected={isOtherDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('timetable.chooseDate')}
          value={moment(serviceDate).toDate()}
          // Offline after midnight, only the previous date's timetable may be stored.
          minimumDate={moment(toServiceDate(now, -1)).toDate()}
          maximumDate={
            lastServiceDate && lastServiceDate >= serviceDate
              ? moment(lastServiceDate).toDate()
              : undefined
          }
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** "Wed 13" */
function formatWeekday(instant: Instant): string {
  return moment(instant).format('ddd D');
}
