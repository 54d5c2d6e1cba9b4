import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../../../api/errors';
import type { Schemas } from '../../../../api/types';
import {
  Banner,
  DataAgeCaption,
  ErrorState,
  ListSkeleton,
  SectionHeader,
  StateMessage,
} from '../../../../components/ui';
import { useSpeech } from '../../../../hooks/useSpeech';
import { getCurrentTime } from '../../../../store/clock';
import { StopAlertBanner } from '../../../alerts';
import {
  buildLineDraft,
  buildStopDraft,
  FavouriteStar,
  useFavouriteToggle,
} from '../../../favourites';
import {
  buildDepartureSpeech,
  NextDepartures,
  StaleDataBanner,
  StopSubtitle,
  type DepartureBoard,
} from '../../../stops';
import type { StopSelection } from '../../hooks/useSelection';
import { formatWalkDuration } from '../../utils/nearbyLabels';
import {
  getWalkableDistanceMeters,
  type SearchArea,
} from '../../utils/searchArea';
import { SheetAction, SheetActions } from './SheetActions';
import { SheetHeader } from './SheetHeader';
import { StopLines } from './StopLines';

interface StopSheetProps {
  selection: StopSelection;
  area: SearchArea | null;
  onOpenTimetable: (stopId: string, lineId?: string) => void;
  onGo: (destination: Schemas['Stop']) => void;
  onClose: () => void;
}

export function StopSheet({
  selection,
  area,
  onOpenTimetable,
  onGo,
  onClose,
}: StopSheetProps): ReactElement {
  const { t } = useTranslation(['nearby', 'stops']);
  const { isFavourite } = useFavouriteToggle();
  const { board, error, isFetching } = selection;

  if (!board || isStopRemoved(error)) {
    return (
      <>
        <SheetHeader
          title={board?.stop.name ?? t('sheet.stopTitle')}
          onClose={onClose}
        />
        <BoardPlaceholder selection={selection} />
      </>
    );
  }

  const { stop, updatedAtMs } = board;
  const distanceMeters = getWalkableDistanceMeters(area, stop);
  const hasLines = stop.lines.length > 0;
  const favouriteLine = stop.lines.find(line =>
    isFavourite(buildLineDraft(line)),
  );

  return (
    <>
      <SheetHeader
        title={stop.name}
        action={
          <FavouriteStar draft={buildStopDraft(stop)} variant="neutral" />
        }
        onClose={onClose}
      >
        <StopSubtitle
          stop={stop}
          text={
            distanceMeters === null
              ? stop.locality
              : formatWalkDuration(distanceMeters)
          }
        />
      </SheetHeader>
      <StaleDataBanner error={error} updatedAtMs={updatedAtMs} />
      {board.isRealtimeUnavailable && !error && (
        <Banner variant="warning" message={t('stops:realtimeUnavailable')} />
      )}
      <StopAlertBanner stop={stop} />
      {hasLines && <DeparturesHeader board={board} />}
      <NextDepartures board={board} isFetching={isFetching && !error} />
      <SheetActions onGo={() => onGo(stop)}>
        {hasLines && (
          <SheetAction
            icon={CalendarClock}
            variant="tinted"
            label={t('sheet.timetable')}
            onPress={() => onOpenTimetable(stop.id, favouriteLine?.id)}
          />
        )}
      </SheetActions>
      {hasLines && (
        <StopLines
          lines={stop.lines}
          onOpenTimetable={lineId => onOpenTimetable(stop.id, lineId)}
        />
      )}
      <DataAgeCaption updatedAt={updatedAtMs} />
    </>
  );
}

function DeparturesHeader({ board }: { board: DepartureBoard }): ReactElement {
  const { t } = useTranslation('nearby');
  const { isSpeaking, speak, stop } = useSpeech();
  const action = isSpeaking
    ? {
        icon: CircleStop,
        label: t('sheet.stopSpeech'),
        accessibilityLabel: t('stopSpeaking'),
        onPress: stop,
      }
    : {
        icon: Volume2,
        label: t('sheet.speak'),
        onPress: () => speak(buildDepartureSpeech(board, getCurrentTime())),
      };

  return <SectionHeader title={t('sheet.stopTitle')} action={action} />;
}

function BoardPlaceholder({
  selection: { error, refetch },
}: {
  selection: StopSelection;
}): ReactElement {
  const { t } = useTranslation('nearby');

  if (isStopRemoved(error)) {
    return (
      <StateMessage
        isCompact
        icon={MapPinOff}
        title={t('sheet.removedTitle')}
        message={t('sheet.removedMessage')}
      />
    );
  }
  return error ? (
    <ErrorState isCompact error={error} onRetry={refetch} />
  ) : (
    <ListSkeleton rowCount={5} />
  );
}

function isStopRemoved(error: Error | null): boolean {
  return getProblemCode(error) === 'stop_not_found';
}
