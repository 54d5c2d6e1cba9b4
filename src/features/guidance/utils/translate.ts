import { i18n } from '../../../i18n';
import type { Message } from '../types';

/** Translates a guidance key into the current language, outside a component. */
export const t = i18n.getFixedT(null, ['guidance', 'planner', 'common']);

export function toSentence(text: string): string {
  return `${text}.`;
}

export function listSentences({ title, detail }: Message): string[] {
  return [title, detail].filter(Boolean).map(toSentence);
}
