import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { listDeviceEvents } from '../../../../../dev/fakes';
import {
  advanceTime,
  publicApiMock,
  TEST_SESSION,
} from '../../../../../dev/testing';
import { pressControl } from '../../../../../dev/testing/pressControl';
import { useSessionStore } from '../../../../store/session';
import {
  enterText,
  mockAccountApi,
  renderAccountTab,
} from './renderAccountTab';

beforeEach(async () => {
  mockAccountApi();
  await renderAccountTab({ isSignedIn: false });
  await pressControl('Sign in');
  await enterText('E-mail address', ' Rider@Example.org ');
});

function listRequests(url: string) {
  return publicApiMock.history.post.filter(request => request.url === url);
}

function mockTimeout(url: string) {
  publicApiMock.onPost(url).reply(async ({ timeout }) => {
    await new Promise<void>(resolve => setTimeout(resolve, timeout));
    throw new AxiosError('timeout', AxiosError.ECONNABORTED);
  });
}

describe('address step', () => {
  it('requests a code for the normalized address', async () => {
    await pressControl('Send code');

    expect(listRequests('/auth/code')).toMatchObject([
      { data: '{"email":"rider@example.org"}' },
    ]);
  });

  it('reports a malformed address beside the field, without a request', async () => {
    await enterText('E-mail address', 'rider@example');

    await pressControl('Send code');

    expect(
      screen.getByText('Enter an address like name@example.org'),
    ).toBeOnTheScreen();
    expect(listRequests('/auth/code')).toHaveLength(0);
  });

  it('sends one request for two simultaneous submissions', async () => {
    mockTimeout('/auth/code');

    fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing');
    fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
    await advanceTime(1000);

    expect(listRequests('/auth/code')).toHaveLength(1);
  });

  it('keeps the spinner and retries after 10 s without a response', async () => {
    mockTimeout('/auth/code');
    await pressControl('Send code');

    await advanceTime(10_100);

    expect(listRequests('/auth/code')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
    expect(
      screen.getByText('The network is slow. Trying again…'),
    ).toBeOnTheScreen();
  });

  it('says that guest features still work when the retry times out too', async () => {
    mockTimeout('/auth/code');
    await pressControl('Send code');

    await advanceTime(20_100);

    expect(screen.getByText(/^Guest features still work/)).toBeOnTheScreen();
  });

  it('announces how long to wait when throttled', async () => {
    publicApiMock
      .onPost('/auth/code')
      .reply(429, { code: 'too_many_codes' }, { 'retry-after': '690' });

    await pressControl('Send code');

    expect(listDeviceEvents('announcement')).toContain(
      'Too many codes requested. Try again in 12 minutes.',
    );
  });

  it('accepts a code without claiming that a delayed mail was sent', async () => {
    publicApiMock.onPost('/auth/code').reply(503, { code: 'mail_delayed' });

    await pressControl('Send code');

    expect(screen.getByText('The e-mail is delayed')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
  });

  it('says when the mail could not be sent', async () => {
    publicApiMock.onPost('/auth/code').reply(503, { code: 'mail_unavailable' });

    await pressControl('Send code');

    expect(screen.getByText('We couldn’t send the e-mail')).toBeOnTheScreen();
  });
});

describe('code step', () => {
  beforeEach(() => pressControl('Send code'));

  it('signs in and closes on the sixth digit', async () => {
    await enterText('6-digit code', '123456');

    expect(
      await screen.findByRole('button', {
        name: 'Contact details, rider@example.org',
      }),
    ).toBeOnTheScreen();
    expect(useSessionStore.getState()).toEqual(TEST_SESSION);
  });

  it('submits a pasted "123 456" once, even if it is pasted twice', async () => {
    mockTimeout('/auth/verify');

    await enterText('6-digit code', '123 456');
    await enterText('6-digit code', '123 456');

    expect(listRequests('/auth/verify')).toMatchObject([
      { data: '{"email":"rider@example.org","code":"123456"}' },
    ]);
  });

  it('asks for the missing digits of an incomplete code', async () => {
    await enterText('6-digit code', '123');

    await pressControl('Confirm code');

    expect(screen.getByText('Enter all 6 digits')).toBeOnTheScreen();
    expect(listRequests('/auth/verify')).toHaveLength(0);
  });

  it('offers a new code at once after five wrong ones', async () => {
    publicApiMock
      .onPost('/auth/verify')
      .reply(422, { code: 'code_attempts_exhausted' });

    await enterText('6-digit code', '000000');

    expect(
      await screen.findByText('Too many wrong codes. Ask for a new one.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Send a new code' }),
    ).toBeEnabled();
  });

  it('shows "Code not valid" and empties the field for a refused code', async () => {
    publicApiMock.onPost('/auth/verify').reply(422, { code: 'invalid_code' });

    await enterText('6-digit code', '000000');

    expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('retries a verification with the same Idempotency-Key', async () => {
    mockTimeout('/auth/verify');
    await enterText('6-digit code', '123456');

    await advanceTime(10_100);

    const [firstKey, secondKey] = listRequests('/auth/verify').map(
      request => request.headers?.['idempotency-key'],
    );
    expect(firstKey).toHaveLength(36);
    expect(secondKey).toBe(firstKey);
  });

  it('keeps the code after a connection error', async () => {
    publicApiMock.onPost('/auth/verify').networkError();

    await enterText('6-digit code', '123456');

    expect(
      await screen.findByText('Rivelac can’t be reached'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  it('shows a countdown instead of the resend button at first', () => {
    expect(
      screen.getByLabelText('New code available in 30 seconds'),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Send a new code' }),
    ).toBeNull();
  });

  it('resends after 30 s and restarts the countdown', async () => {
    await advanceTime(31_000);

    await pressControl('Send a new code');

    expect(listRequests('/auth/code')).toHaveLength(2);
    expect(
      screen.getByLabelText('New code available in 30 seconds'),
    ).toBeOnTheScreen();
  });

  it('accepts a code after a resend', async () => {
    await advanceTime(31_000);
    await pressControl('Send a new code');

    await enterText('6-digit code', '123456');

    expect(useSessionStore.getState()).toEqual(TEST_SESSION);
  });

  it('goes back to the address, which is still filled in', async () => {
    await pressControl('Back');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      'rider@example.org',
    );
  });
});
