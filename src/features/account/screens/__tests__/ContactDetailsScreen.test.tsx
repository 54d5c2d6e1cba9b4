import { act, screen } from '@testing-library/react-native';
import { userFixture } from '../../../../../dev/fixtures/account';
import { privateApiMock } from '../../../../../dev/testing';
import { pressControl } from '../../../../../dev/testing/pressControl';
import { expireSession } from '../../../../store/session';
import {
  enterText,
  mockAccountApi,
  renderAccountTab,
} from './renderAccountTab';

const NAME_LABEL = 'Name (optional)';

beforeEach(async () => {
  mockAccountApi();
  await renderAccountTab();
  await pressControl(/^Contact details/);
});

async function signInAgain() {
  await pressControl('Sign in');
  await enterText('E-mail address', userFixture.email);
  await pressControl('Send code');
  await enterText('6-digit code', '123456');
}

it('closes without a question when nothing was typed', async () => {
  await pressControl('Back');

  expect(
    screen.getByRole('button', { name: /^Contact details/ }),
  ).toBeOnTheScreen();
});

it('reports a malformed phone number beside its field, without a request', async () => {
  await enterText('Phone (optional)', '0639');

  await pressControl('Save');

  expect(
    screen.getByText('Enter a number with 6 to 15 digits'),
  ).toBeOnTheScreen();
  expect(privateApiMock.history.patch).toHaveLength(0);
});

describe('with a typed name', () => {
  beforeEach(() => enterText(NAME_LABEL, 'Example Rider'));

  it('shows the saved name on Account', async () => {
    privateApiMock
      .onPatch('/account', { displayName: 'Example Rider' })
      .reply(200, { ...userFixture, displayName: 'Example Rider' });

    await pressControl('Save');

    expect(
      await screen.findByRole('button', {
        name: /^Contact details, Example Rider/,
      }),
    ).toBeOnTheScreen();
  });

  it('does not send the untouched phone number', async () => {
    await pressControl('Save');

    expect(privateApiMock.history.patch[0].data).toBe(
      '{"displayName":"Example Rider"}',
    );
  });

  it('reports no failure after a refused save and a new sign-in', async () => {
    privateApiMock.onPatch('/account').reply(401, { code: 'unauthenticated' });
    await pressControl('Save');

    await signInAgain();

    await screen.findByLabelText(NAME_LABEL);
    expect(screen.queryByText(/went wrong|session has/)).not.toBeOnTheScreen();
  });

  it('keeps the text when saving fails', async () => {
    privateApiMock.onPatch('/account').networkError();

    await pressControl('Save');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue(
      'Example Rider',
    );
  });

  it('keeps the text when the user declines to discard it', async () => {
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue(
      'Example Rider',
    );
  });

  it('closes once the user agrees to discard the text', async () => {
    await pressControl('Back');

    await pressControl('Discard');

    expect(
      screen.getByRole('button', {
        name: 'Contact details, rider@example.org',
      }),
    ).toBeOnTheScreen();
  });

  it('keeps the text through an expired session', async () => {
    act(expireSession);

    await signInAgain();

    expect(await screen.findByLabelText(NAME_LABEL)).toHaveDisplayValue(
      'Example Rider',
    );
  });
});

describe('address change', () => {
  beforeEach(async () => {
    privateApiMock.onPost('/account/email/code').reply(204);
    await pressControl(/^Change e-mail address/);
    await enterText('New e-mail address', 'new@example.org');
  });

  it('shows the new address once its code is accepted', async () => {
    privateApiMock
      .onPut('/account/email', { email: 'new@example.org', code: '123456' })
      .reply(200, { ...userFixture, email: 'new@example.org' });
    await pressControl('Send code');

    await enterText('6-digit code', '123456');

    expect(
      await screen.findByRole('button', { name: /currently new@example.org$/ }),
    ).toBeOnTheScreen();
  });

  it('says when the address belongs to another account', async () => {
    privateApiMock.onPut('/account/email').reply(409, { code: 'email_taken' });
    await pressControl('Send code');

    await enterText('6-digit code', '123456');

    expect(
      await screen.findByText('This address already has an account'),
    ).toBeOnTheScreen();
  });

  it('asks before discarding the typed address', async () => {
    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
