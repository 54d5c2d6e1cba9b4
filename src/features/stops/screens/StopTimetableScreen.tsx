import { useEffect, useState, type ReactElement } from 'react';
import { useRegion } from '../../../api/region';
import { useSpeech } from '../../../hooks/useSpeech';
import { getCurrentTime } from '../../../store/clock';
import type { RootScreenProps } from '../../../types/navigation';
import { useStopTimetable } from '../hooks/useStopTimetable';
import { useRecentStop } from '../offline/useScheduleSync';
import { toSelectedTrip } from '../utils/departureRules';
import { toServiceDate } from '../utils/serviceDate';
import { resolveSelection, type TimetableEntry } from '../utils/timetable';
import { buildTimetableSpeech } from '../utils/timetableLabels';
import { StopTimetableScreenView } from './StopTimetableScreen.view';

export function StopTimetableScreen({
  route: { params },
  navigation,
}: RootScreenProps<'StopTimetable'>): ReactElement {
  const [serviceDate, setServiceDate] = useState(() =>
    toServiceDate(getCurrentTime()),
  );
  const [lineId, setLineId] = useState(params.lineId);
  const [headsign, setHeadsign] = useState(params.headsign);
  const { isSpeaking, speak, stop: stopSpeech } = useSpeech();
  const lastServiceDate = useRegion().data?.lastServiceDate ?? null;

  const { data, storedLineIds, updatedAtMs, isLoading, error, refetch } =
    useStopTimetable(params.stopId, serviceDate);
  const selection = data && resolveSelection(data, lineId, headsign);
  const timetable =
    selection?.line && selection.direction && !isLoading
      ? {
          serviceDate,
          line: selection.line,
          direction: selection.direction,
          updatedAtMs,
          isStored: storedLineIds !== undefined,
        }
      : undefined;
  // The failed request does not matter when the stored schedule says that the line does not run.
  const isKnownEmpty =
    !timetable && storedLineIds?.some(id => id === selection?.line?.id);

  useRecentStop(data?.stop.id);

  // What is being read is no longer on screen once the selection changes.
  useEffect(() => stopSpeech, [serviceDate, lineId, headsign, stopSpeech]);

  function readAloud(): void {
    if (data && timetable) {
      speak(buildTimetableSpeech(data.stop, timetable, getCurrentTime()));
    }
  }

  function openTrip(entry: TimetableEntry): void {
    if (data && timetable) {
      navigation.navigate('Line', {
        lineId: timetable.line.id,
        trip: toSelectedTrip(entry, data.stop),
      });
    }
  }

  return (
    <StopTimetableScreenView
      stop={data?.stop}
      isRealtimeUnavailable={data?.isRealtimeUnavailable ?? false}
      serviceDate={serviceDate}
      lastServiceDate={lastServiceDate}
      selection={selection}
      timetable={timetable}
      isLoading={isLoading}
      error={isKnownEmpty ? null : error}
      isSpeaking={isSpeaking}
      onSelectDate={setServiceDate}
      onSelectLine={setLineId}
      onSelectDirection={setHeadsign}
      onOpenTrip={openTrip}
      onToggleSpeech={isSpeaking ? stopSpeech : readAloud}
      onRetry={refetch}
      onBack={navigation.goBack}
    />
  );
}
