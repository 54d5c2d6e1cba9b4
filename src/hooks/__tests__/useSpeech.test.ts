import { act, screen } from '@testing-library/react-native';
import { renderHookWithProviders } from '../../../dev/testing';
import { updateSettings } from '../../store/settings';
import { useSpeech } from '../useSpeech';

async function startSpeech(speak: () => Promise<void>) {
  const speech = { speakSentences: jest.fn(speak), stopSpeech: jest.fn() };
  const { result } = renderHookWithProviders(useSpeech, {
    services: { speech },
  });

  await act(async () => {
    result.current.speak(['Line 1']);
  });
  return speech;
}

it('speaks at the speechRate setting', async () => {
  updateSettings({ speechRate: 1.5 });

  const speech = await startSpeech(async () => {});

  expect(speech.speakSentences).toHaveBeenCalledWith(['Line 1'], {
    language: 'en',
    rate: 1.5,
  });
});

it('stops when its screen closes', async () => {
  const speech = await startSpeech(() => new Promise(() => {}));

  screen.unmount();

  expect(speech.stopSpeech).toHaveBeenCalledTimes(1);
});

it('tells the user when the device cannot speak', async () => {
  await startSpeech(() => Promise.reject(new Error('no_engine')));

  expect(screen.getByText(/can’t read aloud/)).toBeOnTheScreen();
});
