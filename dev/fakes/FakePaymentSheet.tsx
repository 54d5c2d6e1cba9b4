import CreditCard from 'lucide-react-native/icons/credit-card';
import Ticket from 'lucide-react-native/icons/ticket';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  Entrance,
  IconButton,
  ListCard,
  ListRow,
  Text,
} from '../../src/components/ui';
import { createThemedStyles, radius, spacing } from '../../src/theme';
import { formatPrice } from '../../src/utils/quantityFormat';
import {
  FAKE_PAYMENT_OUTCOMES,
  setFakePaymentOutcome,
  useFakeBillingStore,
} from './billing';
import { usePurchasePromptStore } from './devBilling';

/** Replaces the store's payment sheet. Render it after App, in the same parent. */
export function FakePaymentSheet(): ReactElement | null {
  const styles = useStyles();
  const prompt = usePurchasePromptStore(state => state.prompt);
  const selectedOutcome = useFakeBillingStore(state => state.outcome);
  if (!prompt) {
    return null;
  }

  const { product, qty } = prompt.request;
  const total = formatPrice(product.priceCents * qty, product.currency);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Test payment"
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <Entrance style={styles.sheet}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <Text role="heading" variant="sheetTitle">
              Test payment
            </Text>
            <IconButton
              icon={X}
              variant="neutral"
              accessibilityLabel="Cancel payment"
              onPress={() => prompt.resolve(false)}
            />
          </View>
          <ListCard>
            <ListRow
              icon={Ticket}
              tone="accent"
              title={`${qty} × ${product.name}`}
              subtitle="Rivelac"
              trailing={
                <Text variant="section" isTabular>
                  {total}
                </Text>
              }
            />
            <ListRow
              icon={CreditCard}
              title="Test card"
              subtitle="No money is charged"
            />
          </ListCard>
          <View role="radiogroup" aria-label="Outcome" style={styles.outcomes}>
            {FAKE_PAYMENT_OUTCOMES.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={value === selectedOutcome}
                onPress={() => setFakePaymentOutcome(value)}
              />
            ))}
          </View>
          <Button
            label="Confirm payment"
            onPress={() => prompt.resolve(true)}
          />
        </ScrollView>
      </Entrance>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    maxHeight: '90%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.cardBackground,
  },
  content: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.xxl + spacing.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
