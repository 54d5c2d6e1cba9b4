import { expect, type Page } from '@playwright/test';
import type { FakePaymentOutcome } from '../../dev/fakes/billing';
import { MINUTE_MS } from '../../src/constants/time';
import type { PermissionName, PermissionStatus } from '../../src/services';
import type { Coordinate } from '../../src/types/geometry';
import { CONTROL_URL } from './addresses';
import { fetchServerTimeMs } from './clock';
import { SIGN_IN_CODE, type TestUser } from './users';

const LAUNCH_TIMEOUT_MS = 90_000;
const PERMISSION_LABELS = {
  location: 'Location permission',
  notifications: 'Notification permission',
};

interface LaunchOptions {
  hasCompletedOnboarding?: boolean;
  user?: TestUser;
}

/** Drives the preview's control panel. */
export class Device {
  constructor(private readonly page: Page) {}

  get app() {
    return this.page.getByTitle('Phone').contentFrame();
  }

  /** Like the other logs, a list of items, newest first. */
  get spokenSentences() {
    return this.getLogItems('Spoken text');
  }

  get notifications() {
    return this.getLogItems('Notifications');
  }

  get openedLinks() {
    return this.getLogItems('Opened and shared');
  }

  /** The server's time in the region, once the phone has it too. */
  get clock() {
    return this.getControl('region', 'Clock').getByRole('timer');
  }

  /** Starts the app for the first time, with the state that earlier use would have stored. */
  async launch({ hasCompletedOnboarding = true, user }: LaunchOptions = {}) {
    await this.storeItem('settings', {
      state: { hasCompletedOnboarding },
      version: 0,
    });
    if (user) {
      await this.storeItem('preview.keychain.session', {
        token: user.token,
        userId: user.id,
      });
    }
    await this.restart();
  }

  async restart() {
    await this.clock.waitFor();
    await this.getControl('button', 'Restart').click();
    await this.app
      .getByRole('button')
      .first()
      .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  async resume() {
    await this.getControl('button', 'Resume').click();
  }

  /** Queries are stored up to a second after they load. */
  async waitForStoredQuery(expectedText: string) {
    await this.page.waitForFunction(
      text => localStorage.getItem('queries')?.includes(text),
      expectedText,
    );
  }

  async setPermission(name: PermissionName, status: PermissionStatus) {
    await this.getControl('combobox', PERMISSION_LABELS[name]).selectOption(
      status,
    );
  }

  /** Null switches location off. */
  async setPosition(position: Coordinate | null) {
    await this.getControl('checkbox', 'Location switched on').setChecked(
      position !== null,
    );

    if (position) {
      await this.getControl('spinbutton', 'Latitude').fill(`${position.lat}`);
      await this.getControl('spinbutton', 'Longitude').fill(`${position.lon}`);
      await this.getControl('button', 'Move').click();
    }
  }

  async enableScreenReaderLayout() {
    await this.getControl('checkbox', 'Screen reader layout').check();
  }

  async setBaseMap(isEnabled: boolean) {
    await this.getControl('checkbox', 'Base map').setChecked(isEnabled);
  }

  async setAirplaneMode(isEnabled: boolean) {
    await this.getControl('checkbox', 'Airplane mode').setChecked(isEnabled);
  }

  /** Moves the server's clock and the phone's to `time`, in ISO 8601, then resumes the app. */
  async setTime(time: string) {
    await this.getControl('textbox', 'Time (ISO 8601)').fill(time);

    const response = this.page.waitForResponse(
      candidate =>
        candidate.url().endsWith('/clock') &&
        candidate.request().method() === 'PUT',
    );
    await this.getControl('button', 'Set time').click();
    expect((await response).ok()).toBe(true);
    await expect(this.clock).toHaveAttribute('aria-busy', 'false');
  }

  async advanceTime(durationMin: number) {
    const timeMs = (await fetchServerTimeMs()) + durationMin * MINUTE_MS;
    await this.setTime(new Date(timeMs).toISOString());
  }

  /** Makes the phone's clock wrong by `offsetMin`. The app corrects it at the next response. */
  async setClockOffset(offsetMin: number) {
    await this.getControl('spinbutton', 'Clock offset').fill(`${offsetMin}`);
  }

  /** Moves the phone and the clock along the guided trip, at the highest speed. */
  async playTrip() {
    await this.getControl('combobox', 'Speed').selectOption('60');
    await this.getControl('button', 'Play').click();
  }

  /** Moves the phone and the clock to just after the next departure of the guided trip. */
  async boardNextVehicle() {
    await this.getControl('button', 'Board the next vehicle').click();
  }

  /** Delays the vehicle that the user is in, or the next one. */
  async delayVehicle(delayMin: number) {
    await this.getControl('textbox', 'Delay (min)').fill(`${delayMin}`);

    const response = this.page.waitForResponse(`${CONTROL_URL}/delays`);
    await this.getControl('button', 'Delay the vehicle').click();
    expect((await response).ok()).toBe(true);
  }

  async setPaymentOutcome(outcome: FakePaymentOutcome) {
    await this.getControl('combobox', 'Payment outcome').selectOption(outcome);
  }

  async setFeedFailing(feedId: string, isFailing: boolean) {
    const checkbox = this.getControl('checkbox', `Fail the ${feedId} feed`);

    // The checkbox changes only once the server has seen the new state.
    await checkbox.click();
    await expect(checkbox).toBeChecked({ checked: isFailing });
  }

  async injectAlert(alert: { id: string; lineId: string; title: string }) {
    await this.getControl('textbox', 'Alert id').fill(alert.id);
    await this.getControl('textbox', 'Line id').fill(alert.lineId);
    await this.getControl('textbox', 'Title').fill(alert.title);

    const response = this.page.waitForResponse(`${CONTROL_URL}/alerts`);
    await this.getControl('button', 'Inject alert').click();
    expect((await response).ok()).toBe(true);
  }

  async readSignInCode(email: string) {
    const newestMessage = this.getLogItems('Inbox')
      .filter({ hasText: email })
      .filter({ hasNotText: 'Order reference' })
      .first();
    const code = (await newestMessage.innerText()).match(SIGN_IN_CODE)?.[0];

    if (!code) {
      throw new Error(`The newest mail to ${email} has no sign-in code`);
    }
    return code;
  }

  private getControl(role: Parameters<Page['getByRole']>[0], name: string) {
    return this.page.getByRole(role, { name });
  }

  private getLogItems(sectionTitle: string) {
    return this.getControl('region', sectionTitle).getByRole('listitem');
  }

  private async storeItem(key: string, value: object) {
    await this.page.evaluate(
      item => localStorage.setItem(item.key, item.json),
      { key, json: JSON.stringify(value) },
    );
  }
}
