import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui/Toast';
import { getLanguage } from '../i18n';
import { useServices } from '../services';
import { useSettingsStore } from '../store/settings';
import { useUncoveredEffect } from './useUncoveredEffect';

interface Speech {
  isSpeaking: boolean;
  speak: (sentences: string[]) => Promise<void>;
  stop: () => void;
}

/** Speaks in the app's language at `speechRate`, until the caller unmounts or is covered, or its screen loses focus. */
export function useSpeech(): Speech {
  const { speech } = useServices();
  const { t } = useTranslation('system');
  const [isSpeaking, setIsSpeaking] = useState(false);
  const pendingCountRef = useRef(0);

  const speak = useCallback(
    async (sentences: string[]) => {
      const rate = useSettingsStore.getState().speechRate;

      pendingCountRef.current += 1;
      setIsSpeaking(true);
      try {
        await speech.speakSentences(sentences, {
          language: getLanguage(),
          rate,
        });
      } catch {
        showToast({ message: t('speechUnavailable'), isError: true });
      }
      pendingCountRef.current -= 1;
      setIsSpeaking(pendingCountRef.current > 0);
    },
    [speech, t],
  );

  const stop = useCallback(() => {
    if (pendingCountRef.current > 0) {
      speech.stopSpeech();
    }
  }, [speech]);

  useUncoveredEffect(useCallback(() => stop, [stop]));

  return { isSpeaking, speak, stop };
}
