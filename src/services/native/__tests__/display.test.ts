import {
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { describeOnPlatform } from '../../../../dev/testing/platform';
import { display } from '../display';

it.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('applies setKeepAwake(%s)', async (isEnabled, expectedFunction) => {
  await display.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

describeOnPlatform('ios', () => {
  it('ends at the previous brightness when disabled at once', async () => {
    await Promise.all([
      display.setFullBrightness(true),
      display.setFullBrightness(false),
    ]);

    expect(jest.mocked(setBrightnessAsync).mock.calls).toEqual([[1], [0.4]]);
  });
});

describeOnPlatform('android', () => {
  it('gives the brightness back to the system when disabled', async () => {
    await display.setFullBrightness(true);
    await display.setFullBrightness(false);

    expect(jest.mocked(setBrightnessAsync).mock.calls).toEqual([[1]]);
    expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
  });
});
