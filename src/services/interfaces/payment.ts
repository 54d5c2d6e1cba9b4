export type PaymentOutcome = 'paid' | 'failed' | 'cancelled';

export interface PaymentGateway {
  buy(productId: string, qty: number): Promise<PaymentOutcome>;
}
