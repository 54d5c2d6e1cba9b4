import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRegion } from '../../../../api/region';
import { ModeIcon } from '../../../../components/transit';
import {
  Card,
  ListCard,
  ListRow,
  SectionHeader,
  Text,
} from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { listOfferedModes } from '../../utils/tripOptions';

export interface PlannerIntroProps {
  onOpenOptions: () => void;
  onOpenNearby: () => void;
  onOpenTickets: () => void;
}

/** Fills Plan until the first search. */
export function PlannerIntro({
  onOpenOptions,
  onOpenNearby,
  onOpenTickets,
}: PlannerIntroProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const modes = listOfferedModes(useRegion().data);
  const modeNames = modes.map(mode => t(`common:modes.${mode}`)).join(', ');

  return (
    <>
      <Card
        accessibilityLabel={[
          t('intro.title'),
          modeNames,
          t('intro.message'),
          t('intro.chooseModes'),
        ].join('. ')}
        onPress={onOpenOptions}
        style={styles.card}
      >
        <Text variant="rowTitle">{t('intro.title')}</Text>
        <Text variant="secondary" color="foregroundMuted">
          {t('intro.message')}
        </Text>
        <View style={styles.modes}>
          {modes.map(mode => (
            <ModeIcon key={mode} mode={mode} />
          ))}
        </View>
        <Text variant="label" color="accent" style={styles.action}>
          {t('intro.chooseModes')}
        </Text>
      </Card>
      <SectionHeader title={t('intro.shortcuts')} />
      <ListCard>
        <ListRow
          icon={MapPin}
          tone="accent"
          title={t('intro.nearby')}
          subtitle={t('intro.nearbyHint')}
          onPress={onOpenNearby}
        />
        <ListRow
          icon={Ticket}
          tone="accent"
          title={t('intro.tickets')}
          subtitle={t('intro.ticketsHint')}
          onPress={onOpenTickets}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  action: { marginTop: spacing.md },
  modes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.md,
  },
});
