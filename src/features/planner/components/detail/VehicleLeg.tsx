import Accessibility from 'lucide-react-native/icons/accessibility';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DelayBadge,
  LineBadge,
  MODE_APPEARANCES,
} from '../../../../components/transit';
import { Badge, Icon, Text } from '../../../../components/ui';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../../theme';
import { joinDetails, joinSentences } from '../../../../utils/textJoin';
import { LegAlertBanners, type LegAlertActions } from '../../../alerts';
import type { Leg } from '../../types';
import { listLegNotes } from '../../utils/legNotes';
import { getLegColor, isStepFreeLeg, isTimetabledLeg } from '../../utils/legs';
import {
  describeHeadsign,
  describeRealtimeStatus,
  describeVehicle,
} from '../../utils/legText';
import { SPOKEN, VISIBLE } from '../../utils/translate';
import { NoteList } from '../NoteList';
import { BookingPanel } from './BookingPanel';
import { ElevationProfile } from './ElevationProfile';
import { LegAction } from './LegAction';
import { LegDisclosure } from './LegDisclosure';
import { LegLink } from './LegLink';
import { TimelineRow } from './TimelineRow';

export interface VehicleLegProps extends LegAlertActions {
  leg: Leg;
  nextLeg: Leg | undefined;
  isStepFreeRequested: boolean;
  FollowingDepartures: ComponentType<{ leg: Leg }>;
  onBookBike: (stationId: string) => void;
}

export function VehicleLeg({
  leg,
  nextLeg,
  isStepFreeRequested,
  FollowingDepartures,
  onOpenAlert,
  onOpenLineAlerts,
  onBookBike,
}: VehicleLegProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const spokenNotes = listLegNotes(
    leg,
    nextLeg,
    isStepFreeRequested,
    SPOKEN,
  ).map(note => note.text);

  return (
    <TimelineRow
      time={leg.startAt}
      scheduledTime={leg.trip?.scheduledStartAt}
      name={leg.fromName}
      action={leg.trip && !leg.trip.staysAboard ? 'board' : null}
      badge={<RealtimeStatus leg={leg} />}
      spokenStatus={describeRealtimeStatus(leg)}
      ringColor={getLegColor(leg, theme)}
      rail="solid"
    >
      <View style={styles.body}>
        <LegLink
          leg={leg}
          accessibilityLabel={joinSentences([
            describeVehicle(leg),
            isStepFreeLeg(leg) && t('stepFree'),
            ...spokenNotes,
          ])}
          style={styles.description}
        >
          <VehicleSign leg={leg} />
          <NoteList
            notes={listLegNotes(leg, nextLeg, isStepFreeRequested, VISIBLE)}
          />
        </LegLink>
        {leg.elevationProfile && (
          <ElevationProfile elevations={leg.elevationProfile} />
        )}
        {isTimetabledLeg(leg) && <FollowingDepartures leg={leg} />}
        <LegAlertBanners
          legs={[leg]}
          onOpenAlert={onOpenAlert}
          onOpenLineAlerts={onOpenLineAlerts}
        />
        {leg.booking ? (
          <BookingPanel booking={leg.booking} />
        ) : (
          <LegAction leg={leg} onBookBike={onBookBike} />
        )}
      </View>
      <LegDisclosure leg={leg} />
    </TimelineRow>
  );
}

/** What to look for: a line and its headsign, or a mode and its operator. */
function VehicleSign({ leg }: { leg: Leg }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // An on-demand service is named in words, because a badge would pass for a bus line.
  const line = leg.mode === 'ondemand' ? null : leg.line;
  const title = line
    ? (describeHeadsign(leg) ?? t(`modes.${leg.mode}`))
    : joinDetails([describeVehicle(leg), leg.operator?.name]);

  return (
    <View style={styles.sign}>
      <Icon icon={MODE_APPEARANCES[leg.mode].icon} size={18} />
      {line && <LineBadge line={line} />}
      <Text
        variant="label"
        weight="medium"
        isStruckThrough={leg.trip?.cancelled}
        style={styles.signTitle}
      >
        {title}
      </Text>
      {isStepFreeLeg(leg) && (
        <Icon icon={Accessibility} size={sizes.smallIcon} />
      )}
      {leg.line && <Icon icon={ChevronRight} size={sizes.smallIcon} />}
    </View>
  );
}

function RealtimeStatus({ leg }: { leg: Leg }): ReactElement | null {
  const { t } = useTranslation();

  if (leg.trip?.cancelled) {
    return <Badge tone="error" label={t('realtime.cancelled')} />;
  }
  if (!isTimetabledLeg(leg)) {
    return null;
  }
  if (leg.delayMin === null) {
    return (
      <Text variant="caption" color="foregroundMuted">
        {t('realtime.scheduled')}
      </Text>
    );
  }
  return <DelayBadge delayMin={leg.delayMin} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { gap: spacing.sm, marginTop: spacing.sm },
  description: { gap: spacing.sm },
  sign: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.screenBackground,
  },
  signTitle: { flex: 1 },
}));
