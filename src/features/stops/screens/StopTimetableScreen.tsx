import { useEffect, useState, type ReactElement } from 'react';
import { useRegion } from '../../../api/region';
import { useSpeech } from '../../../hooks/useSpeech';
import { correctDeviceTimeMs, getCurrentTime } from '../../../store/clock';
import type { RootScreenProps } from '../../../types/navigation';
import { useStopTimetable } from '../hooks/useStopTimetable';
import { toServiceDate } from '../utils/serviceDate';
import { resolveSelection } from '../utils/timetable';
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
  const [headsign, setHeadsign] = useState<string>();
  const { isSpeaking, speak, stop: stopSpeech } = useSpeech();
  const lastServiceDate = useRegion().data?.lastServiceDate ?? null;

  const { data, dataUpdatedAt, error, isPending, isPlaceholderData, refetch } =
    useStopTimetable(params.stopId, serviceDate);
  const selection = data && resolveSelection(data, lineId, headsign);
  const timetable =
    selection?.line && selection.direction && !isPlaceholderData
      ? {
          serviceDate,
          line: selection.line,
          direction: selection.direction,
          updatedAtMs: correctDeviceTimeMs(dataUpdatedAt),
        }
      : undefined;

  // What is being read is no longer on screen once the selection changes.
  useEffect(() => stopSpeech, [serviceDate, lineId, headsign, stopSpeech]);

  function readAloud(): void {
    if (data && timetable) {
      speak(buildTimetableSpeech(data.stop, timetable, getCurrentTime()));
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
      isLoading={isPending || isPlaceholderData}
      error={error}
      isSpeaking={isSpeaking}
      onSelectDate={setServiceDate}
      onSelectLine={setLineId}
      onSelectDirection={setHeadsign}
      onToggleSpeech={isSpeaking ? stopSpeech : readAloud}
      onRetry={refetch}
      onBack={navigation.goBack}
    />
  );
}
