import { useState, type ReactElement } from 'react';
import { useRunSignedIn } from '../../../hooks/useRunSignedIn';
import { useServices } from '../../../services';
import type { RootScreenProps } from '../../../types/navigation';
import { useRecentPendingOrders } from '../hooks/useOrders';
import { useProducts } from '../hooks/useProducts';
import { usePurchase } from '../hooks/usePurchase';
import { formatItems } from '../utils/ticketText';
import { BuyTicketsScreenView, MAX_QUANTITY } from './BuyTicketsScreen.view';
import { ValidationSheet } from './ValidationSheet';

interface Selection {
  productId: string | undefined;
  quantity: number;
}

export function BuyTicketsScreen({
  navigation,
  route,
}: RootScreenProps<'BuyTickets'>): ReactElement {
  const { paymentGateway } = useServices();
  const runSignedIn = useRunSignedIn('purchase');
  const productsQuery = useProducts();
  const purchase = usePurchase();
  const pendingOrders = useRecentPendingOrders();
  const [selection, setSelection] = useState<Selection>({
    productId: route.params?.productId,
    quantity: Math.min(route.params?.quantity ?? 1, MAX_QUANTITY),
  });

  const products = productsQuery.data?.products;
  const selectedProduct =
    products?.find(({ id }) => id === selection.productId) ?? products?.[0];

  // The selection must keep describing the order while it is being paid.
  function updateSelection(changes: Partial<Selection>): void {
    if (purchase.state.status !== 'paying') {
      setSelection({ ...selection, ...changes });
      purchase.resetState();
    }
  }

  function returnToForm(): void {
    purchase.resetState();
    productsQuery.refetch();
  }

  return (
    <>
      <BuyTicketsScreenView
        isPaymentSupported={paymentGateway.isSupported}
        productList={productsQuery.data}
        productsError={productsQuery.error}
        selectedProduct={selectedProduct}
        quantity={selection.quantity}
        purchase={purchase.state}
        pendingOrders={purchase.state.status === 'idle' ? pendingOrders : []}
        onChangeQuantity={quantity => updateSelection({ quantity })}
        onChooseGroupProduct={productId =>
          updateSelection({ productId, quantity: 1 })
        }
        onClose={navigation.goBack}
        onFindOutlet={() => navigation.popTo('Home', { screen: 'Nearby' })}
        onOpenHistory={() => navigation.navigate('PurchaseHistory')}
        onPay={productId =>
          runSignedIn(() => purchase.buyProduct(productId, selection.quantity))
        }
        onRefreshWallet={purchase.refreshWallet}
        onSelectProduct={productId => updateSelection({ productId })}
        onSignIn={() => navigation.navigate('SignIn', { reason: 'tickets' })}
        onTryAgain={returnToForm}
      />
      {purchase.ticket && (
        <ValidationSheet
          ticketId={purchase.ticket.id}
          purchasedItems={formatItems([
            {
              productName: purchase.ticket.productName,
              qty: selection.quantity,
            },
          ])}
          onClose={navigation.goBack}
          onShowCode={ticketId =>
            navigation.replace('TicketValidation', { ticketId })
          }
        />
      )}
    </>
  );
}
