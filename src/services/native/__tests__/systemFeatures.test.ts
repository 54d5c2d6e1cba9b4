import { notificationAsync } from 'expo-haptics';
import {
  AccessibilityInfo,
  Linking,
  Platform,
  Share,
  Vibration,
} from 'react-native';
import { haptics } from '../haptics';
import { createLinks } from '../links';
import { createScreenReader } from '../screenReader';

it("plays the system's success haptic", () => {
  haptics.playEffect('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('plays an alert as three vibrations, which need no foreground', () => {
  const mockVibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  haptics.playEffect('alert');

  expect(mockVibrate).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? [0, 750, 750] : [0, 500, 250, 500, 250, 500],
  );
});

it('shares text through the system sheet', async () => {
  const mockShare = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });

  await createLinks().shareText('Line 1 at 08:20');

  expect(mockShare).toHaveBeenCalledWith({ message: 'Line 1 at 08:20' });
});

it('reports an incoming link', () => {
  const listener = jest.fn();
  createLinks().onUrl(listener);

  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.calls[0];
  emitUrl({ url: 'rivelac://tickets' });

  expect(listener).toHaveBeenCalledWith('rivelac://tickets');
});

it('gives a link that arrived before the UI as the initial URL', async () => {
  const links = createLinks();

  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.calls[0];
  emitUrl({ url: 'rivelac://tickets' });

  expect(await links.getInitialUrl()).toBe('rivelac://tickets');
});

it('detects a screen reader that is on at launch', async () => {
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockResolvedValueOnce(true);

  const screenReader = createScreenReader();
  await jest.advanceTimersByTimeAsync(0);

  expect(screenReader.isEnabled()).toBe(true);
});
