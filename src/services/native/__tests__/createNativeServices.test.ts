import { describeOnPlatform } from '../../../../dev/testing/platform';
import { createNativeServices } from '..';
import { createPaymentGateway } from '../../../features/tickets/payment/paymentGateway';

const optionsWithoutKey = {
  apiBaseUrl: 'https://api.example.org',
  hasAndroidMapsKey: false,
  paymentGateway: createPaymentGateway(null),
};

describeOnPlatform('ios', () => {
  it('has a map without a key', () => {
    expect(createNativeServices(optionsWithoutKey).MapView).not.toBeNull();
  });
});

describeOnPlatform('android', () => {
  it('has no map without a key', () => {
    expect(createNativeServices(optionsWithoutKey).MapView).toBeNull();
  });
});
