import { DeviceEventEmitter } from 'react-native';
import Tts from 'react-native-tts';
import { describeOnPlatform } from '../../../../dev/testing/platform';
import { createSpeech } from '../speech';

const OPTIONS = { language: 'en', rate: 1 } as const;

it('speaks the sentences in order and resolves after the last', async () => {
  const speaking = createSpeech().speakSentences(['First', 'Second'], OPTIONS);
  await jest.advanceTimersByTimeAsync(2000);
  await speaking;

  expect(jest.mocked(Tts.speak).mock.calls).toEqual([['First'], ['Second']]);
});

it('asks other audio to duck', async () => {
  createSpeech().speakSentences(['First'], OPTIONS);
  await jest.advanceTimersByTimeAsync(0);

  expect(Tts.setDucking).toHaveBeenCalledWith(true);
});

it('drops the remaining sentences when stopped', async () => {
  const speech = createSpeech();
  const speaking = speech.speakSentences(['First', 'Second'], OPTIONS);
  await jest.advanceTimersByTimeAsync(500);

  speech.stopSpeech();
  await speaking;

  expect(Tts.stop).toHaveBeenLastCalledWith(false);
  expect(jest.mocked(Tts.speak).mock.calls).toEqual([['First']]);
});

it('replaces the speech in progress', async () => {
  const speech = createSpeech();
  speech.speakSentences(['First', 'Second'], OPTIONS);
  await jest.advanceTimersByTimeAsync(500);

  speech.speakSentences(['Other'], OPTIONS);
  await jest.advanceTimersByTimeAsync(3000);

  expect(jest.mocked(Tts.speak).mock.calls).toEqual([['First'], ['Other']]);
});

it.each(['tts-cancel', 'tts-pause'])(
  'ends when the system interrupts a sentence with %s',
  async eventName => {
    const mockOnEnded = jest.fn();
    createSpeech()
      .speakSentences(['First', 'Second'], OPTIONS)
      .then(mockOnEnded);
    await jest.advanceTimersByTimeAsync(500);

    DeviceEventEmitter.emit(eventName, { utteranceId: 'First' });
    await jest.advanceTimersByTimeAsync(0);

    expect(mockOnEnded).toHaveBeenCalledTimes(1);
  },
);

it('ignores a late cancellation of the speech that it replaced', async () => {
  const speech = createSpeech();
  speech.speakSentences(['Replaced'], OPTIONS);
  await jest.advanceTimersByTimeAsync(100);
  speech.speakSentences(['First', 'Second'], OPTIONS);
  await jest.advanceTimersByTimeAsync(100);

  DeviceEventEmitter.emit('tts-cancel', { utteranceId: 'Replaced' });
  await jest.advanceTimersByTimeAsync(2000);

  expect(Tts.speak).toHaveBeenLastCalledWith('Second');
});

it('selects a French voice for French', async () => {
  await createSpeech().speakSentences([], { language: 'fr', rate: 1 });

  expect(Tts.setDefaultLanguage).toHaveBeenCalledWith('fr-FR');
});

it('rejects when the device has no speech engine', async () => {
  jest.mocked(Tts.getInitStatus).mockRejectedValueOnce(new Error('no_engine'));

  await expect(
    createSpeech().speakSentences(['First'], OPTIONS),
  ).rejects.toThrow('no_engine');
});

describeOnPlatform('ios', () => {
  it.each([
    [0.5, 0.25],
    [1, 0.5],
    [2, 0.75],
  ])('converts rate %d to %d', async (rate, expectedRate) => {
    await createSpeech().speakSentences([], { language: 'en', rate });

    expect(Tts.setDefaultRate).toHaveBeenCalledWith(expectedRate, true);
  });
});

describeOnPlatform('android', () => {
  it('passes the rate unconverted', async () => {
    await createSpeech().speakSentences([], { language: 'en', rate: 1.5 });

    expect(Tts.setDefaultRate).toHaveBeenCalledWith(1.5, true);
  });

  it('rejects when the engine fails during a sentence', async () => {
    const speaking = createSpeech().speakSentences(['First'], OPTIONS);
    await jest.advanceTimersByTimeAsync(500);

    DeviceEventEmitter.emit('tts-error');

    await expect(speaking).rejects.toThrow('The speech engine failed');
  });
});
