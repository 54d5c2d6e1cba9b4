import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PullToRefresh } from '../../../components/layout';
import { CardList } from '../../../components/layout/CardList';
import { Banner, SectionHeader } from '../../../components/ui';
import { spacing } from '../../../theme';
import { StaleDataBanner } from '../../stops';
import type { AlertGroups } from '../utils/alertRules';
import { AlertCard } from './AlertCard';

const GROUP_NAMES = ['current', 'upcoming'] as const;

interface AlertListProps {
  groups: AlertGroups;
  now: Date;
  isFeedUnavailable: boolean;
  error: Error | null;
  updatedAtMs: number;
  onOpenAlert: (alertId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function AlertList({
  groups,
  now,
  isFeedUnavailable,
  error,
  updatedAtMs,
  onOpenAlert,
  onRefresh,
}: AlertListProps): ReactElement {
  const { t } = useTranslation('alerts');
  // A string item is the header of the group with that name.
  const items = GROUP_NAMES.filter(name => groups[name].length > 0).flatMap(
    name => [name, ...groups[name]],
  );

  return (
    <CardList
      data={items}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={t(`list.${item}`)} />
        ) : (
          <AlertCard
            alert={item}
            now={now}
            onPress={() => onOpenAlert(item.id)}
          />
        )
      }
      ListHeaderComponent={
        isFeedUnavailable && !error ? (
          <Banner variant="warning" message={t('list.incomplete')} />
        ) : (
          <StaleDataBanner error={error} updatedAtMs={updatedAtMs} />
        )
      }
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
