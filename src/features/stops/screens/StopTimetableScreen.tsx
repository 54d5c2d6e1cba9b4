import { useEffect, useState, type ReactElement } from 'react';
import { useRegion } from '../../../api/region';
import { useSpeech } from '../../../hooks/useSpeech';
import type { RootScreenProps } from '../../../types/navigation';
import {
  useInitialServiceDate,
  useStopTimetable,
} from '../hooks/useStopTimetable';
import { resolveSelection } from '../utils/timetable';
import { buildTimetableSpeech } from '../utils/timetableLabels';
import { StopTimetableScreenView } from './StopTimetableScreen.view';

export function StopTimetableScreen({
  route: { params },
  navigation,
}: RootScreenProps<'StopTimetable'>): ReactElement {
  const [selectedDate, setSelectedDate] = useState<string>();
  const [lineId, setLineId] = useState(params.lineId);
  const [headsign, setHeadsign] = useState<string>();
  const { isSpeaking, speak, stop: stopSpeech } = useSpeech();
  const lastServiceDate = useRegion().data?.lastServiceDate ?? null;

  const initialDate = useInitialServiceDate(params.stopId, lineId);
  const serviceDate = selectedDate ?? initialDate;
  const { data, dataUpdatedAt, error, isPending, isPlaceholderData, refetch } =
    useStopTimetable(params.stopId, serviceDate);
  const selection = data && resolveSelection(data, lineId, headsign);
  const timetable =
    selection?.line && selection.direction && !isPlaceholderData
      ? {
          serviceDate,
          line: selection.line,
          direction: selection.direction,
          updatedAtMs: dataUpdatedAt,
        }
      : undefined;

  // What is being read is no longer on screen once the selection changes.
  useEffect(() => stopSpeech, [serviceDate, lineId, headsign, stopSpeech]);

  function readAloud(): void {
    if (data && timetable) {
      speak(buildTimetableSpeech(data.stop.name, timetable, new Date()));
    }
  }

  return (
    <StopTimetableScreenView
      stop={data?.stop}
      serviceDate={serviceDate}
      lastServiceDate={lastServiceDate}
      selection={selection}
      timetable={timetable}
      isLoading={isPending || isPlaceholderData}
      error={error}
      isSpeaking={isSpeaking}
      onSelectDate={setSelectedDate}
      onSelectLine={setLineId}
      onSelectDirection={setHeadsign}
      onToggleSpeech={isSpeaking ? stopSpeech : readAloud}
      onRetry={refetch}
      onBack={navigation.goBack}
    />
  );
}
