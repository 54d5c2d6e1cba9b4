import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { SkeletonBlock, Text } from '../../../components/ui';
import { useDepartureBoard } from '../hooks/useDepartureBoard';
import { StopCard } from './StopCard';
import { StopCardFrame, type StopCardHeaderProps } from './StopCardFrame';

interface LiveStopCardProps extends StopCardHeaderProps {
  stop: Schemas['Stop'];
}

/** A `StopCard` that loads and polls its own departures. */
export function LiveStopCard({
  stop,
  ...headerProps
}: LiveStopCardProps): ReactElement {
  const { t } = useTranslation(['stops', 'common']);
  const { board, error } = useDepartureBoard(stop.id);
  const isError = error !== null;

  if (board) {
    return <StopCard {...headerProps} board={board} hasAgeCaption={isError} />;
  }

  if (isError) {
    return (
      <StopCardFrame
        {...headerProps}
        stop={stop}
        contentLabel={t('empty.unavailable')}
      >
        <Text variant="secondary" color="foregroundMuted">
          {t('empty.unavailable')}
        </Text>
      </StopCardFrame>
    );
  }

  return (
    <StopCardFrame
      {...headerProps}
      stop={stop}
      contentLabel={t('common:loading')}
    >
      <SkeletonBlock height={22} />
      <SkeletonBlock height={22} width="70%" />
    </StopCardFrame>
  );
}
