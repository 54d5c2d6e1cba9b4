import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText } from '../../../../components/ui';
import { formatClockTime } from '../../../../utils/dateFormat';
import { joinPhrases } from '../../../../utils/textJoin';
import { useFollowingDepartures } from '../../hooks/useFollowingDepartures';
import type { Leg } from '../../types';

export function LiveFollowingDepartures({ leg }: { leg: Leg }): ReactElement {
  return <FollowingDepartures timesMs={useFollowingDepartures(leg)} />;
}

export function FollowingDepartures({
  timesMs,
}: {
  timesMs: number[];
}): ReactElement | null {
  const { t } = useTranslation('planner');

  return timesMs.length > 0 ? (
    <IconText
      icon={Clock}
      text={t('leg.following', {
        count: timesMs.length,
        times: joinPhrases(timesMs.map(formatClockTime)),
      })}
    />
  ) : null;
}
