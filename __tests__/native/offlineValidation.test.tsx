import { act, screen, userEvent } from '@testing-library/react-native';
import { updateFakeDevice } from '../../dev/fakes';
import { buildTicket } from '../../dev/fixtures/tickets';
import { advanceTime, privateApiMock } from '../../dev/testing';
import { renderNativeApp } from '../../dev/testing/renderNativeApp';
import { mockTicketApi } from '../../dev/testing/ticketApiMock';

const mockNetInfo = jest.requireMock('@react-native-community/netinfo');

async function setAirplaneMode(isAirplaneMode: boolean) {
  const [emitState] = mockNetInfo.addEventListener.mock.lastCall;

  updateFakeDevice({ isAirplaneMode });
  act(() => emitState({ isConnected: !isAirplaneMode }));
  await advanceTime(100);
}

it('acceptance check 8: a ticket validated offline syncs after reconnection', async () => {
  mockTicketApi([buildTicket({ id: 'a' })]);
  await renderNativeApp({ isSignedIn: true });
  await userEvent.press(screen.getByLabelText(/^Tickets/));
  const ticketCard = await screen.findByRole('button', {
    name: /^Validate: Single ticket/,
  });
  await setAirplaneMode(true);

  await userEvent.press(ticketCard);
  await userEvent.press(
    await screen.findByRole('button', { name: 'Validate now' }),
  );

  expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expires 09:12')).toBeOnTheScreen();
  expect(
    await screen.findByText('Validated offline. It will sync later.'),
  ).toBeOnTheScreen();
  expect(privateApiMock.history.post).toEqual([]);

  await setAirplaneMode(false);

  expect(privateApiMock.history.post).toMatchObject([
    { url: '/tickets/a/activate' },
  ]);
});
