import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText, Text } from '../../../components/ui';
import { formatClockTime } from '../../../utils/dateFormat';
import { SegmentBar } from '../../planner';
import type { GuidanceSnapshot } from '../types';

/** The sheet at the destination, or once guidance has ended by itself. */
export function ArrivalSummary({
  snapshot,
}: {
  snapshot: GuidanceSnapshot;
}): ReactElement {
  const { t } = useTranslation('guidance');
  const { legs, status, nowMs } = snapshot;
  const isConfirmed =
    status.phase.type === 'arrived' && status.source === 'position';

  return (
    <>
      <Text variant="sheetTitle" isTabular maxFontSizeMultiplier={1.5}>
        {isConfirmed
          ? t('arrival.arrivedAt', { time: formatClockTime(nowMs) })
          : t('arrival.over')}
      </Text>
      <SegmentBar legs={legs} />
      {status.isEnded && (
        <IconText icon={LocateOff} text={t('arrival.locationStopped')} />
      )}
    </>
  );
}
