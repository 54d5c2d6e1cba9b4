import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { DisplayService } from '../interfaces';

const FULL_BRIGHTNESS = 1;

/** A promise, so that a restore which follows at once still runs after the increase. */
let previousIosBrightness: Promise<number> | undefined;

/** iOS has no per-app brightness, so the system's value is saved and put back. */
async function setIosFullBrightness(isEnabled: boolean): Promise<void> {
  const savedBrightness = previousIosBrightness ?? getBrightnessAsync();
  previousIosBrightness = isEnabled ? savedBrightness : undefined;

  const previousBrightness = await savedBrightness;
  await setBrightnessAsync(isEnabled ? FULL_BRIGHTNESS : previousBrightness);
}

function setAndroidFullBrightness(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? setBrightnessAsync(FULL_BRIGHTNESS)
    : restoreSystemBrightnessAsync();
}

export const display: DisplayService = {
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake(),
  setFullBrightness:
    Platform.OS === 'ios' ? setIosFullBrightness : setAndroidFullBrightness,
};
