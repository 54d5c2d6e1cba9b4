import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { setFakePermission, updateFakeDevice } from '../../../../../dev/fakes';
import { advanceTime, privateApiMock } from '../../../../../dev/testing';
import { pressControl } from '../../../../../dev/testing/pressControl';
import { useSettingsStore } from '../../../../store/settings';
import { mockAccountApi, renderAccountTab } from './renderAccountTab';

beforeEach(mockAccountApi);

function getSlider() {
  return screen.getByRole('adjustable', { name: 'Speech rate' });
}

function adjustSpeechRate(actionName: string, stepCount: number) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    fireEvent(getSlider(), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

it('lets a guest turn on step-free by default', async () => {
  await renderAccountTab({ isSignedIn: false });

  await pressControl('Step-free by default', 'switch');

  expect(useSettingsStore.getState().stepFreeDefault).toBe(true);
});

it.each([
  ['increment', 1, '125% of normal speed'],
  ['increment', 5, '200% of normal speed'],
  ['decrement', 3, '50% of normal speed'],
])(
  "applies a screen reader's %s %i times as %s",
  async (actionName, stepCount, text) => {
    await renderAccountTab({ isSignedIn: false });

    adjustSpeechRate(actionName, stepCount);

    expect(getSlider()).toHaveAccessibilityValue({ text });
  },
);

it('speaks the sample at the chosen rate', async () => {
  const { services } = await renderAccountTab({ isSignedIn: false });
  const speakSpy = jest.spyOn(services.speech, 'speakSentences');
  adjustSpeechRate('increment', 2);

  await pressControl('Listen to a sample');

  expect(speakSpy).toHaveBeenCalledWith(
    ['Line 2 to the station, in 5 minutes'],
    { language: 'en', rate: 1.5 },
  );
});

it('changes the language at once', async () => {
  await renderAccountTab();
  await pressControl(/^Language/);

  await userEvent.press(screen.getByRole('radio', { name: 'Français' }));

  expect(
    await screen.findByRole('button', { name: 'Langue, Français' }),
  ).toBeOnTheScreen();
});

it('sends an offline change after a restart', async () => {
  const { restart } = await renderAccountTab();
  updateFakeDevice({ isAirplaneMode: true });
  await pressControl('Step-free by default', 'switch');
  await restart();

  updateFakeDevice({ isAirplaneMode: false });
  await advanceTime(0);

  expect(privateApiMock.history.patch).toMatchObject([
    { data: expect.stringContaining('"stepFreeDefault":true') },
  ]);
});

it('leads to the system settings when notifications are blocked', async () => {
  setFakePermission('notifications', 'blocked');
  const { services } = await renderAccountTab();
  const openSettingsSpy = jest.spyOn(services.permissions, 'openSettings');

  await pressControl(/^Notifications are off/);

  expect(openSettingsSpy).toHaveBeenCalledTimes(1);
});

it('requests the notification permission only when alerts are turned on', async () => {
  setFakePermission('notifications', 'requestable');
  const { services } = await renderAccountTab();
  const requestSpy = jest.spyOn(services.permissions, 'requestPermission');

  await pressControl('Disruption alerts', 'switch');
  expect(requestSpy).not.toHaveBeenCalled();

  await pressControl('Disruption alerts', 'switch');
  expect(requestSpy).toHaveBeenCalledWith('notifications');
});

it('says that the session has expired after a 401', async () => {
  privateApiMock.onGet('/account').reply(401, { code: 'unauthenticated' });

  await renderAccountTab();

  expect(await screen.findByText('Your session has expired')).toBeOnTheScreen();
});

it("opens the page of a region's data source", async () => {
  const { services } = await renderAccountTab({ isSignedIn: false });
  const openUrlSpy = jest.spyOn(services.links, 'openUrl');
  await pressControl('Sources and credits');

  await pressControl('OpenStreetMap contributors, ODbL 1.0');

  expect(openUrlSpy).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright',
  );
});
