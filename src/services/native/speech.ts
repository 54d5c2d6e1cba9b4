import { Platform } from 'react-native';
import Tts, { type TtsEvent } from 'react-native-tts';
import { LOCALES } from '../../constants/languages';
import type { SpeechOptions, SpeechService } from '../interfaces';

interface PendingUtterance {
  /** Undefined until the engine has accepted the utterance. */
  id?: string | number;
  resolve: () => void;
  reject: (error: Error) => void;
}

/** Speaks one sentence at a time, because Android limits an utterance to 4000 characters. */
export function createSpeech(): SpeechService {
  let pendingUtterance: PendingUtterance | undefined;
  let currentSpeechId = 0;

  Tts.addListener('tts-finish', () => pendingUtterance?.resolve());
  Tts.addListener('tts-cancel', handleInterruption);
  // The app never pauses, but iOS does for an audio interruption such as a call.
  Tts.addListener('tts-pause', handleInterruption);
  // The iOS module has no such event, and reports a subscription to it as an error.
  if (Platform.OS === 'android') {
    Tts.addListener('tts-error', () =>
      pendingUtterance?.reject(new Error('The speech engine failed')),
    );
  }

  /** Tts.stop also emits tts-cancel, which can arrive after the next utterance has started. */
  function handleInterruption({ utteranceId }: TtsEvent): void {
    if (utteranceId === pendingUtterance?.id) {
      stopSpeech();
    }
  }

  function speakSentence(sentence: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const utterance: PendingUtterance = { resolve, reject };
      pendingUtterance = utterance;

      // Tts.speak returns a promise, although its type declares the utterance id.
      Promise.resolve(Tts.speak(sentence)).then(id => {
        utterance.id = id;
      }, reject);
    });
  }

  function stopSpeech(): void {
    currentSpeechId += 1;
    pendingUtterance?.resolve();
    pendingUtterance = undefined;
    // Tts.stop rejects until the engine is ready, when there is nothing to stop.
    Promise.allSettled([Tts.stop(false)]);
  }

  async function speakSentences(
    sentences: string[],
    options: SpeechOptions,
  ): Promise<void> {
    stopSpeech();
    const speechId = currentSpeechId;
    await configureEngine(options);

    for (const sentence of sentences) {
      if (speechId !== currentSpeechId) {
        return;
      }
      await speakSentence(sentence);
    }
  }

  return { speakSentences, stopSpeech };
}

async function configureEngine({
  language,
  rate,
}: SpeechOptions): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setIgnoreSilentSwitch('ignore');
  // Lowers music while a sentence is spoken, and lets it resume afterwards.
  await Tts.setDucking(true);
  await Tts.setDefaultLanguage(LOCALES[language]);
  await Tts.setDefaultRate(
    Platform.OS === 'ios' ? toIosRate(rate) : rate,
    true,
  );
}

/** AVSpeechUtterance takes a rate strictly between 0 and 1, where 0.5 is normal. */
function toIosRate(rate: number): number {
  return rate <= 1 ? rate / 2 : (rate + 1) / 4;
}
