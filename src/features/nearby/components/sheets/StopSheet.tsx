import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../../../api/errors';
import type { Schemas } from '../../../../api/types';
import {
  ErrorState,
  ListSkeleton,
  StarButton,
  StateMessage,
} from '../../../../components/ui';
import { useSpeech } from '../../../../hooks/useSpeech';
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
  const { t } = useTranslation('nearby');
  const { board, error } = selection;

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
      <SheetActions onGo={() => onGo(stop)}>
        {stop.lines.length > 0 && (
          <>
            <SpeechAction board={board} />
            <SheetAction
              icon={CalendarClock}
              variant="tinted"
              label={t('sheet.timetable')}
              onPress={() => onOpenTimetable(stop.id)}
            />
          </>
        )}
      </SheetActions>
      <StaleDataBanner error={error} updatedAtMs={updatedAtMs} />
      <StopAlertBanner stop={stop} />
      <StarredDepartures
        board={board}
        onOpenTimetable={lineId => onOpenTimetable(stop.id, lineId)}
      />
    </>
  );
}

/** One toggle serves every row, because a row can leave the board while a guest signs in. */
function StarredDepartures(
  props: Omit<ComponentProps<typeof NextDepartures>, 'renderLineAccessory'>,
): ReactElement {
  const { getStarProps } = useFavouriteToggle();

  return (
    <NextDepartures
      {...props}
      renderLineAccessory={line => (
        <StarButton {...getStarProps(buildLineDraft(line))} />
      )}
    />
  );
}

function SpeechAction({ board }: { board: DepartureBoard }): ReactElement {
  const { t } = useTranslation('nearby');
  const { isSpeaking, speak, stop } = useSpeech();

  return isSpeaking ? (
    <SheetAction
      icon={CircleStop}
      label={t('sheet.stopSpeech')}
      accessibilityLabel={t('stopSpeaking')}
      onPress={stop}
    />
  ) : (
    <SheetAction
      icon={Volume2}
      label={t('sheet.speak')}
      onPress={() => speak(buildDepartureSpeech(board, new Date()))}
    />
  );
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
