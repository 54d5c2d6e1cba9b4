import { focusManager } from '@tanstack/react-query';
import { getLanguage } from '../../../i18n';
import type { LocalNotification, Services } from '../../../services';
import { useSettingsStore } from '../../../store/settings';
import { SPOKEN, VISIBLE } from '../../planner';
import type { Cue } from '../engine';
import { useStoredGuidanceStore } from '../store/guidanceStore';
import type { GuidanceSnapshot, Message } from '../types';
import { describeCue } from '../utils/cueText';
import { listSentences } from '../utils/translate';

export const GUIDANCE_URL = 'rivelac://guidance';
export const NOTIFICATION_ID_PREFIX = 'guidance:';

/**
 * `urgent`: a notification and a long vibration. `notable`: the same, but in the foreground the
 * screen replaces the notification. `routine`: speech and a short vibration.
 */
const CUE_PRIORITIES: Record<Cue['type'], 'urgent' | 'notable' | 'routine'> = {
  getOffSoon: 'urgent',
  getOff: 'urgent',
  problem: 'urgent',
  platformChange: 'urgent',
  leave: 'notable',
  board: 'notable',
  stayAboard: 'notable',
  legEnd: 'notable',
  arrive: 'notable',
  legStart: 'routine',
  turn: 'routine',
};

export function getNotificationId(cueId: string): string {
  return NOTIFICATION_ID_PREFIX + cueId;
}

export function buildNotification(
  cueId: string,
  { title, detail }: Message,
): LocalNotification {
  return {
    id: getNotificationId(cueId),
    title,
    body: detail,
    url: GUIDANCE_URL,
  };
}

function needsNotification({ type }: Cue): boolean {
  const priority = CUE_PRIORITIES[type];

  return (
    priority === 'urgent' ||
    (priority === 'notable' && !focusManager.isFocused())
  );
}

/** Does not wait for speech to end. A channel that fails leaves the others working. */
export function deliverCues(
  { haptics, notifications, screenReader, speech }: Services,
  cues: Cue[],
  snapshot: GuidanceSnapshot,
): void {
  const notifiedCues = cues.filter(needsNotification);
  const listCueSentences = (cue: Cue): string[] =>
    listSentences(describeCue(cue, snapshot, SPOKEN));
  const requests = notifiedCues.map(cue =>
    notifications.displayNotification(
      buildNotification(cue.id, describeCue(cue, snapshot, VISIBLE)),
    ),
  );

  haptics.playEffect(notifiedCues.length > 0 ? 'alert' : 'impact');

  if (
    useStoredGuidanceStore.getState().isSpeechEnabled ??
    screenReader.isEnabled()
  ) {
    const rate = useSettingsStore.getState().speechRate;
    const sentences = [...new Set(cues.flatMap(listCueSentences))];
    requests.push(
      speech.speakSentences(sentences, { language: getLanguage(), rate }),
    );
  } else {
    // A screen reader already reads the notifications.
    cues
      .filter(cue => !needsNotification(cue))
      .forEach(cue =>
        screenReader.announceMessage(listCueSentences(cue).join(' ')),
      );
  }

  Promise.allSettled(requests);
}
