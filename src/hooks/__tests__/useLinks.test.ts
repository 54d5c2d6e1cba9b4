import { act, screen } from '@testing-library/react-native';
import { listDeviceEvents } from '../../../dev/fakes';
import { renderHookWithProviders } from '../../../dev/testing';
import { useLinks } from '../useLinks';

const operatorFixture = {
  name: 'Autos du Lac',
  phone: '+33 (0)4 65 71 00 00',
  webUrl: 'https://cars.example.org',
  iosUrl: 'cars://ios',
  androidUrl: 'cars://android',
};

it("opens the operator's app for the platform", async () => {
  const { result } = renderHookWithProviders(useLinks);

  await result.current.openOperator(operatorFixture);

  expect(listDeviceEvents('link')).toEqual(['cars://ios']);
});

it("opens the operator's site when its app is not installed", async () => {
  const { result, services } = renderHookWithProviders(useLinks);
  jest
    .spyOn(services.links, 'openUrl')
    .mockRejectedValueOnce(new Error('No handler'));

  await result.current.openOperator(operatorFixture);

  expect(listDeviceEvents('link')).toEqual(['https://cars.example.org']);
});

it('dials an operator that has only a phone number, without its trunk prefix', async () => {
  const { result } = renderHookWithProviders(useLinks);

  await result.current.openOperator({
    ...operatorFixture,
    iosUrl: null,
    webUrl: null,
  });

  expect(listDeviceEvents('link')).toEqual(['tel:+33465710000']);
});

it('shows the number when the device cannot place a call', async () => {
  const { result, services } = renderHookWithProviders(useLinks);
  jest
    .spyOn(services.links, 'openUrl')
    .mockRejectedValue(new Error('No handler'));

  await act(() => result.current.openUrl('tel:0465710000'));

  expect(screen.getByRole('alert')).toHaveTextContent(
    /The number is 0465710000/,
  );
});
