import { focusManager } from '@tanstack/react-query';
import { decode } from '@digitalbazaar/base45';
import { act, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { listDeviceEvents, updateFakeDevice } from '../../../../../dev/fakes';
import {
  buildTicket,
  productFixtures,
} from '../../../../../dev/fixtures/tickets';
import { advanceTime, privateApiMock } from '../../../../../dev/testing';
import {
  ACTIVATION_URL_PATTERN,
  mockEndedSession,
  mockTicketApi,
} from '../../../../../dev/testing/ticketApiMock';
import { runBackgroundTasks } from '../../../../bootstrap/backgroundTasks';
import { useClockStore } from '../../../../store/clock';
import { pressButton, renderTicketsTab } from './renderTicketsTab';

const mockDisplay = { setKeepAwake: jest.fn(), setFullBrightness: jest.fn() };

async function openConfirmation() {
  mockTicketApi([buildTicket({ id: 'a' }), buildTicket({ id: 'b' })]);
  const app = await renderTicketsTab({ display: mockDisplay });
  await pressButton(/^Validate: Single ticket/);
  return app;
}

async function confirmValidation() {
  await pressButton('Validate now');
  await screen.findByLabelText('Ticket QR code');
}

function getCodeProps() {
  return screen.UNSAFE_getByType(QRCode).props;
}

it('uses no trip until the user confirms', async () => {
  await openConfirmation();

  await pressButton('Close');

  expect(
    screen.getByRole('button', { name: /Single ticket, 2 tickets/ }),
  ).toBeOnTheScreen();
});

describe.each([
  ['2 h fast', 7_200_000],
  ['40 s slow', -40_000],
])("at 08:12, with a device's clock that is %s", (_description, offsetMs) => {
  beforeEach(async () => {
    jest.setSystemTime(Date.now() + offsetMs);
    useClockStore.setState({ clockOffsetMs: offsetMs });
    await openConfirmation();
    await confirmValidation();
  });

  it("validates at the server's time", () => {
    expect(screen.getByLabelText(/Expires.*09:12$/)).toBeOnTheScreen();
  });

  it("runs the clock in the server's time", async () => {
    await advanceTime(20_000);

    expect(screen.getByText(/^08:12:2\d$/)).toBeOnTheScreen();
  });
});

it('does not validate once the clock has been set back offline', async () => {
  await openConfirmation();
  act(() => updateFakeDevice({ isAirplaneMode: true }));

  jest.setSystemTime(new Date('2001-01-01T00:00:00Z'));
  await advanceTime(1000);

  expect(screen.getByText('Your phone’s clock is wrong')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Validate now' })).toBeDisabled();
});

it('keeps showing the code after a 401', async () => {
  await openConfirmation();
  privateApiMock.onPut('/device').reply(401, { code: 'unauthenticated' });

  await confirmValidation();
  await advanceTime(1000);

  expect(screen.getByLabelText('Ticket QR code')).toBeOnTheScreen();
});

it('retries a failed sync after 30 s', async () => {
  await openConfirmation();
  privateApiMock.onPost(ACTIVATION_URL_PATTERN).reply(503);
  await confirmValidation();
  privateApiMock.resetHistory();

  await advanceTime(31_000);

  expect(privateApiMock.history.post).toMatchObject([
    { url: '/tickets/a/activate' },
  ]);
});

it('syncs in background fetch after the app was closed offline', async () => {
  const { services } = await openConfirmation();
  act(() => updateFakeDevice({ isAirplaneMode: true }));
  await confirmValidation();
  await screen.unmountAsync();
  updateFakeDevice({ isAirplaneMode: false });

  await runBackgroundTasks(services);

  expect(privateApiMock.history.post).toMatchObject([
    { url: '/tickets/a/activate' },
  ]);
});

describe('after a validation at 08:12', () => {
  beforeEach(async () => {
    await openConfirmation();
    await confirmValidation();
  });

  it('syncs at once', () => {
    expect(privateApiMock.history.post).toMatchObject([
      { url: '/tickets/a/activate' },
    ]);
  });

  it('renews the code every 10 s', async () => {
    const firstCode = getCodeProps().value;

    await advanceTime(10_000);

    expect(getCodeProps().value).not.toBe(firstCode);
  });

  it('does not render the code again when the clock ticks', async () => {
    const firstProps = getCodeProps();

    await advanceTime(3000);

    expect(getCodeProps()).toBe(firstProps);
  });

  it('renews the code at once on resume', async () => {
    act(() => focusManager.setFocused(false));
    const backgroundCode = getCodeProps().value;
    jest.setSystemTime(new Date('2027-01-11T08:30:03+01:00'));

    act(() => focusManager.setFocused(true));

    expect(getCodeProps().value).not.toBe(backgroundCode);
    await advanceTime(0);
  });

  it('announces the state once', async () => {
    await advanceTime(65_000);

    const announcements = listDeviceEvents('announcement');
    expect(announcements.filter(text => text.includes('valid'))).toEqual([
      'Single ticket, valid. Until 09:12',
    ]);
  });

  it('keeps the display awake and bright until the screen closes', async () => {
    await pressButton('Close');

    expect(mockDisplay.setKeepAwake.mock.calls).toEqual([[true], [false]]);
    expect(mockDisplay.setFullBrightness.mock.calls).toEqual([[true], [false]]);
  });

  it('removes the code when the ticket expires', async () => {
    jest.setSystemTime(new Date('2027-01-11T09:13:00+01:00'));

    await advanceTime(1000);

    expect(screen.getByText('This ticket has expired')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Ticket QR code')).toBeNull();
  });

  it('offers the next ticket, not a purchase, once it has expired', async () => {
    jest.setSystemTime(new Date('2027-01-11T09:13:00+01:00'));
    await advanceTime(1000);

    await pressButton('Validate another ticket');
    await confirmValidation();

    expect(screen.getByLabelText(/^Expires.*10:13$/)).toBeOnTheScreen();
  });

  it('removes the code within 30 s of a transfer', async () => {
    mockEndedSession({ isKeyRevoked: true });

    await advanceTime(31_000);

    expect(
      await screen.findByText('This ticket is not on this phone'),
    ).toBeOnTheScreen();
  });

  it('leads from a second ticket of the product to the active one', async () => {
    await pressButton('Close');

    await pressButton(/^Validate: Single ticket, 1 ticket/);
    await pressButton('Show the active ticket');

    expect(screen.getByLabelText('Ticket QR code')).toBeOnTheScreen();
  });
});

describe('a multi-trip ticket', () => {
  /** The activationIndex follows the credential, and precedes two times and a signature. */
  const ACTIVATION_INDEX_OFFSET = -73;

  function buildMultiTicket(id: string, usedTripCount: number) {
    const activations = Array.from(
      { length: usedTripCount },
      (_, activationIndex) => ({
        activationIndex,
        activatedAt: '2027-01-05T08:00:00Z',
      }),
    );
    return buildTicket({ id, product: productFixtures.multi, activations });
  }

  function getShownActivationIndex() {
    return decode(getCodeProps().value).at(ACTIVATION_INDEX_OFFSET);
  }

  async function setTime(clockTime: string) {
    jest.setSystemTime(new Date(`2027-01-11T${clockTime}:00+01:00`));
    await advanceTime(1000);
  }

  describe('validated for 3 travellers at 08:12', () => {
    beforeEach(async () => {
      mockTicketApi([buildMultiTicket('3f2b8c1e-5a47', 2)]);
      await renderTicketsTab();
      await pressButton(/^Validate: 10-trip ticket/);
      await pressButton('Increase travellers');
      await pressButton('Increase travellers');
      await pressButton('Validate for 3 travellers');
      await screen.findByLabelText('Ticket QR code');
    });

    async function addTravellerAt(clockTime: string) {
      await setTime(clockTime);
      await pressButton('Add a traveller');
      await pressButton('Add 1 traveller');
    }

    it('shows the network, the travellers, the product and the number', () => {
      expect(
        screen.getByRole('heading', { name: 'Bus du Lac' }),
      ).toBeOnTheScreen();
      expect(
        screen.getByLabelText('3 travellers, 10-trip ticket, 5 trips left'),
      ).toBeOnTheScreen();
      expect(screen.getByText('3F2B8C')).toBeOnTheScreen();
    });

    it('shows and announces the code of the next traveller', async () => {
      expect(getShownActivationIndex()).toBe(2);

      await pressButton('Next traveller');

      expect(getShownActivationIndex()).toBe(3);
      expect(listDeviceEvents('announcement')).toContain(
        'Traveller 2 of 3. Until 09:12',
      );
    });

    it('shows the code and the expiry of an added traveller', async () => {
      await addTravellerAt('08:30');

      expect(await screen.findByText('Traveller 4 of 4')).toBeOnTheScreen();
      expect(getShownActivationIndex()).toBe(5);
      expect(screen.getByLabelText(/^Expires.*09:30$/)).toBeOnTheScreen();
    });

    it('says when only the added traveller is still valid', async () => {
      await addTravellerAt('08:30');

      await setTime('09:13');

      expect(screen.getByText('1 traveller')).toBeOnTheScreen();
      expect(
        screen.getByText(
          '3 other travellers’ trips have expired, the last at 09:12',
        ),
      ).toBeOnTheScreen();
    });

    it('announces the expiry, and validates nothing with one tap', async () => {
      await setTime('09:13');

      expect(listDeviceEvents('announcement')).toContain(
        'This trip has expired. It is no longer valid for boarding.',
      );
      expect(screen.queryByLabelText('Ticket QR code')).toBeNull();
      expect(screen.queryByRole('button', { name: 'Validate now' })).toBeNull();
    });
  });

  it('leads a group from its last trips to a ticket with more', async () => {
    mockTicketApi([buildMultiTicket('a', 8), buildMultiTicket('b', 0)]);
    await renderTicketsTab();
    await pressButton(/^Validate: 10-trip ticket.*2 trips left/);
    await pressButton('Increase travellers');
    expect(
      screen.getByRole('button', { name: 'Increase travellers' }),
    ).toBeDisabled();

    await pressButton('Use my ticket with 10 trips');
    await pressButton('Increase travellers');
    await pressButton('Validate for 3 travellers');

    expect(
      await screen.findByLabelText(
        '3 travellers, 10-trip ticket, 7 trips left',
      ),
    ).toBeOnTheScreen();
  });
});
