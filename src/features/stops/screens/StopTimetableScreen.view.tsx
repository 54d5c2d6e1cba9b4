import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Screen } from '../../../components/layout';
import {
  Banner,
  Button,
  ErrorState,
  ListSkeleton,
  StateMessage,
  Tabs,
  Text,
} from '../../../components/ui';
import { getCurrentTime } from '../../../store/clock';
import { formatLongDate } from '../../../utils/dateFormat';
import { StaleDataBanner } from '../components/StaleDataBanner';
import { DateChips } from '../components/timetable/DateChips';
import { LineSelector } from '../components/timetable/LineSelector';
import { TimetableList } from '../components/timetable/TimetableList';
import { toServiceDate } from '../utils/serviceDate';
import type {
  DirectionTimetable,
  TimetableEntry,
  TimetableSelection,
} from '../utils/timetable';
import { styles } from './StopTimetableScreen.styles';

interface StopTimetableScreenViewProps {
  stop: Schemas['Stop'] | undefined;
  serviceDate: string;
  lastServiceDate: string | null;
  selection: TimetableSelection | undefined;
  /** Undefined while loading, after a failure and when the line does not run that day. */
  timetable: DirectionTimetable | undefined;
  isLoading: boolean;
  isRealtimeUnavailable: boolean;
  error: Error | null;
  isSpeaking: boolean;
  onSelectDate: (serviceDate: string) => void;
  onSelectLine: (lineId: string) => void;
  onSelectDirection: (headsign: string) => void;
  onOpenTrip: (entry: TimetableEntry) => void;
  onToggleSpeech: () => void;
  onRetry: () => Promise<unknown>;
  onBack: () => void;
}

export function StopTimetableScreenView(
  props: StopTimetableScreenViewProps,
): ReactElement {
  const { t } = useTranslation('stops');
  const { stop, timetable, isSpeaking, onToggleSpeech, onBack } = props;

  return (
    <Screen
      title={stop?.name ?? t('timetable.title')}
      onBack={onBack}
      headerContent={<Selectors {...props} />}
      isScrollable={!timetable}
      footer={
        timetable && (
          <Button
            icon={isSpeaking ? CircleStop : Volume2}
            label={t(
              isSpeaking ? 'timetable.stopReading' : 'timetable.readAloud',
            )}
            onPress={onToggleSpeech}
          />
        )
      }
    >
      <Content {...props} />
    </Screen>
  );
}

function Selectors({
  stop,
  serviceDate,
  lastServiceDate,
  selection,
  onSelectDate,
  onSelectLine,
  onSelectDirection,
}: StopTimetableScreenViewProps): ReactElement {
  const { t } = useTranslation('stops');

  return (
    <>
      <View style={styles.selectors}>
        <DateChips
          serviceDate={serviceDate}
          lastServiceDate={lastServiceDate}
          onSelect={onSelectDate}
        />
        {stop && (
          <LineSelector
            lines={stop.lines}
            selectedLineId={selection?.line?.id}
            onSelect={onSelectLine}
          />
        )}
      </View>
      {selection?.direction && (
        <View style={styles.directions}>
          <Tabs
            tabs={selection.directions.map(({ headsign }) => ({
              value: headsign,
              label: t('timetable.direction', { headsign }),
            }))}
            selectedValue={selection.direction.headsign}
            onSelect={onSelectDirection}
          />
        </View>
      )}
    </>
  );
}

function Content({
  timetable,
  serviceDate,
  isLoading,
  isRealtimeUnavailable,
  error,
  onSelectDate,
  onOpenTrip,
  onRetry,
}: StopTimetableScreenViewProps): ReactElement {
  const { t } = useTranslation('stops');

  if (timetable) {
    const isToday = serviceDate === toServiceDate(getCurrentTime());

    return (
      <>
        {error && (
          <View style={styles.banner}>
            <StaleDataBanner
              error={error}
              updatedAtMs={timetable.updatedAtMs}
            />
            {timetable.isStored && (
              <Text variant="caption" color="foregroundMuted" align="center">
                {t('timetable.stored')}
              </Text>
            )}
          </View>
        )}
        {!error && isToday && isRealtimeUnavailable && (
          <View style={styles.banner}>
            <Banner variant="warning" message={t('realtimeUnavailable')} />
          </View>
        )}
        {/* A new key scrolls each selection to its own next departure. */}
        <TimetableList
          key={`${serviceDate} ${timetable.line.id} ${timetable.direction.headsign}`}
          timetable={timetable}
          onRefresh={onRetry}
          onOpenTrip={onOpenTrip}
        />
      </>
    );
  }
  if (isLoading) {
    return <ListSkeleton rowCount={7} />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }

  return (
    <StateMessage
      icon={CalendarOff}
      title={t('timetable.noService.title')}
      message={t('timetable.noService.message', {
        date: formatLongDate(serviceDate),
      })}
      action={{
        label: t('timetable.noService.action'),
        onPress: () => onSelectDate(toServiceDate(serviceDate, 1)),
      }}
    />
  );
}
