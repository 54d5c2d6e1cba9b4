import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineBadge, ModeIcon, RealtimeMark } from '../../../components/transit';
import { Banner, Card, Divider, Icon, Text } from '../../../components/ui';
import { sizes, spacing, type ColorName } from '../../../theme';
import { joinDetails, joinSentences } from '../../../utils/textJoin';
import {
  BookingPanel,
  describeHeadsign,
  getLegName,
  LegAction,
  SPOKEN,
  VISIBLE,
} from '../../planner';
import type { GuidanceSnapshot } from '../types';
import { describeBoarding, type BoardingNote } from '../utils/boardingText';
import {
  describeDeparture,
  describePlatform,
  describePlatformChange,
} from '../utils/legText';

const NOTE_APPEARANCES: Record<
  BoardingNote['tone'],
  { icon: LucideIcon; color: ColorName }
> = {
  success: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'warning' },
  neutral: { icon: Clock, color: 'foregroundSecondary' },
};

interface BoardingCardProps {
  snapshot: GuidanceSnapshot;
  legIndex: number;
  followingTimesMs: number[];
  onBookBike: (stationId: string) => void;
}

/** The next vehicle: when it leaves, the time to spare, the departures after it and how to book it. */
export function BoardingCard({
  snapshot,
  legIndex,
  followingTimesMs,
  onBookBike,
}: BoardingCardProps): ReactElement {
  const { t } = useTranslation();
  const leg = snapshot.legs[legIndex];
  const { countdown, isRealtime, isScheduled, note, following } =
    describeBoarding(snapshot, legIndex, followingTimesMs, VISIBLE);
  const spoken = describeBoarding(snapshot, legIndex, followingTimesMs, SPOKEN);

  return (
    <>
      {leg.from.isPlatformChanged && (
        <Banner variant="warning" message={describePlatformChange(leg)} />
      )}
      <Card
        accessibilityLabel={joinSentences([
          describeDeparture(leg),
          describePlatform(leg),
          spoken.countdown,
          isScheduled && t('realtime.scheduled'),
          spoken.note?.text,
          spoken.following,
        ])}
        style={styles.card}
      >
        <View style={styles.row}>
          {leg.line ? (
            <LineBadge line={leg.line} size="large" />
          ) : (
            <ModeIcon mode={leg.mode} />
          )}
          <View style={styles.texts}>
            <Text variant="rowTitle">
              {describeHeadsign(leg) ?? leg.operator?.name ?? getLegName(leg)}
            </Text>
            <Text variant="secondary" color="foregroundMuted">
              {joinDetails([leg.fromName, describePlatform(leg)])}
            </Text>
          </View>
          {countdown && (
            <View style={styles.countdown}>
              <View style={styles.inline}>
                {isRealtime && <RealtimeMark />}
                <Text
                  variant="section"
                  color={isRealtime ? 'success' : 'foreground'}
                  isTabular
                >
                  {countdown}
                </Text>
              </View>
              {isScheduled && (
                <Text variant="caption" color="foregroundMuted">
                  {t('realtime.scheduled')}
                </Text>
              )}
            </View>
          )}
        </View>
        {(note || following) && (
          <>
            <Divider />
            <View style={styles.row}>
              {note && <Note {...note} />}
              {following && (
                <Text variant="secondary" color="foregroundMuted" isTabular>
                  {following}
                </Text>
              )}
            </View>
          </>
        )}
      </Card>
      {leg.booking && <BookingPanel booking={leg.booking} />}
      <LegAction leg={leg} onBookBike={onBookBike} />
    </>
  );
}

function Note({ text, tone }: BoardingNote): ReactElement {
  const { icon, color } = NOTE_APPEARANCES[tone];

  return (
    <View style={[styles.inline, styles.note]}>
      <Icon icon={icon} color={color} size={sizes.smallIcon} />
      <Text variant="label" color={color} style={styles.noteText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexBasis: '45%' },
  countdown: { alignItems: 'flex-end' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  note: { flexGrow: 1, flexShrink: 1 },
  noteText: { flexShrink: 1 },
});
