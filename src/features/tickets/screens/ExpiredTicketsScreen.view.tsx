import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../../components/layout';
import { CardList } from '../../../components/layout/CardList';
import { StateMessage, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { ExpiredTicketCard } from '../components/ExpiredTicketCard';
import { getActivationKey, type ActivationDetails } from '../utils/ticketState';

interface ExpiredTicketsScreenViewProps {
  activations: ActivationDetails[];
  onBack: () => void;
}

export function ExpiredTicketsScreenView({
  activations,
  onBack,
}: ExpiredTicketsScreenViewProps): ReactElement {
  const { t } = useTranslation('tickets');
  const isEmpty = activations.length === 0;

  return (
    <Screen title={t('expired.title')} onBack={onBack} isScrollable={isEmpty}>
      {isEmpty ? (
        <StateMessage
          icon={TicketX}
          title={t('expired.emptyTitle')}
          message={t('expired.retention')}
        />
      ) : (
        <CardList
          data={activations}
          keyExtractor={getActivationKey}
          renderItem={({ item }) => <ExpiredTicketCard activation={item} />}
          ListFooterComponent={
            <Text
              variant="caption"
              color="foregroundMuted"
              align="center"
              style={styles.footnote}
            >
              {t('expired.retention')}
            </Text>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: spacing.lg },
});
