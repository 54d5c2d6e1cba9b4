import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Screen } from '../../../components/layout';
import {
  Card,
  ErrorState,
  IconText,
  ListSkeleton,
  Text,
} from '../../../components/ui';
import { useTheme } from '../../../theme';
import { CheckoutFooter } from '../components/CheckoutFooter';
import { GroupTravelHint } from '../components/GroupTravelHint';
import { NetworkCoverage } from '../components/NetworkCoverage';
import { PendingOrderBanner } from '../components/PendingOrderBanner';
import { ProductOption } from '../components/ProductOption';
import {
  PurchaseOutcome,
  type OutcomeStatus,
} from '../components/PurchaseOutcome';
import { StepperRow } from '../components/StepperRow';
import type { PurchaseState } from '../utils/purchaseState';
import { styles } from './BuyTicketsScreen.styles';

export const MAX_QUANTITY = 10;

interface BuyTicketsScreenViewProps {
  isPaymentSupported: boolean;
  productList: Schemas['ProductList'] | undefined;
  productsError: Error | null;
  selectedProduct: Schemas['Product'] | undefined;
  quantity: number;
  purchase: PurchaseState;
  pendingOrders: Schemas['Order'][];
  onChangeQuantity: (quantity: number) => void;
  onChooseGroupProduct: (productId: string) => void;
  onClose: () => void;
  onFindOutlet: () => void;
  onOpenHistory: () => void;
  onPay: (productId: string) => void;
  onRefreshWallet: () => void;
  onSelectProduct: (productId: string) => void;
  onSignIn: () => void;
  onTryAgain: () => void;
}

/** The outcome that replaces the form, if any. */
function getOutcomeStatus({
  isPaymentSupported,
  productList,
  purchase,
}: BuyTicketsScreenViewProps): OutcomeStatus | null {
  if (!isPaymentSupported) {
    return 'unsupported';
  }

  switch (purchase.status) {
    case 'idle': {
      const isSaleClosed =
        productList &&
        (!productList.isPaymentAvailable || productList.products.length === 0);
      return isSaleClosed ? 'unavailable' : null;
    }
    case 'paying':
    case 'paid':
    case 'cancelled':
    case 'error':
      return null;
    default:
      return purchase.status;
  }
}

export function BuyTicketsScreenView(
  props: BuyTicketsScreenViewProps,
): ReactElement {
  const { t } = useTranslation('tickets');
  const { productList, productsError, selectedProduct, quantity } = props;
  const screenProps = { title: t('buy.title'), onClose: props.onClose };
  const outcomeStatus = getOutcomeStatus(props);

  if (outcomeStatus) {
    return (
      <Screen
        {...screenProps}
        footer={outcomeStatus === 'pending' && <PollingIndicator />}
      >
        <PurchaseOutcome
          status={outcomeStatus}
          orderId={props.purchase.orderId}
          onClose={props.onClose}
          onFindOutlet={props.onFindOutlet}
          onOpenHistory={props.onOpenHistory}
          onRefreshWallet={props.onRefreshWallet}
          onSignIn={props.onSignIn}
          onTryAgain={props.onTryAgain}
        />
      </Screen>
    );
  }

  if (!productList || !selectedProduct) {
    return (
      <Screen {...screenProps}>
        {productsError ? (
          <ErrorState error={productsError} onRetry={props.onTryAgain} />
        ) : (
          <ListSkeleton rowCount={4} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <CheckoutFooter
          product={selectedProduct}
          quantity={quantity}
          purchase={props.purchase}
          onPay={props.onPay}
        />
      }
    >
      <PendingOrderBanner
        orders={props.pendingOrders}
        onPress={props.onOpenHistory}
      />
      <View
        role="radiogroup"
        aria-label={t('buy.products')}
        style={styles.products}
      >
        {productList.products.map(product => (
          <ProductOption
            key={product.id}
            product={product}
            isSelected={product.id === selectedProduct.id}
            onSelect={props.onSelectProduct}
          />
        ))}
      </View>
      <Card hasPadding={false}>
        <StepperRow
          label={t('buy.quantity')}
          hint={
            // On a small screen the footer covers the longer hint below.
            selectedProduct.trips === 1 && quantity > 1
              ? t('buy.group.quantityHint')
              : t('buy.maxQuantity', { max: MAX_QUANTITY })
          }
          value={quantity}
          max={MAX_QUANTITY}
          onChange={props.onChangeQuantity}
        />
      </Card>
      <GroupTravelHint
        product={selectedProduct}
        products={productList.products}
        quantity={quantity}
        onChooseGroupProduct={props.onChooseGroupProduct}
      />
      <NetworkCoverage
        product={selectedProduct}
        networks={productList.networks}
      />
      <View style={styles.hint}>
        <IconText icon={WifiOff} text={t('buy.offlineHint')} />
      </View>
    </Screen>
  );
}

function PollingIndicator(): ReactElement {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();

  return (
    <View style={styles.polling}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text
        variant="secondary"
        color="foregroundSecondary"
        style={styles.pollingText}
      >
        {t('buy.polling')}
      </Text>
    </View>
  );
}
