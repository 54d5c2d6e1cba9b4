import type { transit_realtime } from '#gtfs-realtime';
import { compile } from 'html-to-text';
import type { Language, LocalizedText } from '../../model/language.js';

type Translation = transit_realtime.TranslatedString.ITranslation;

const HTML_PATTERN = /<\/[a-z][a-z0-9]*>|<br\s*\/?>|&(#\d+|[a-z]+);/i;

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
  ],
});

/** The translation in `language`, else the untagged one, else the first. */
function selectTranslation(
  translations: Translation[],
  language: Language,
): string {
  const translation =
    translations.find(
      candidate =>
        candidate.language?.toLowerCase().split(/[-_]/)[0] === language,
    ) ??
    translations.find(candidate => !candidate.language) ??
    translations.at(0);
  return translation?.text ?? '';
}

export function readLocalizedText(
  source?: transit_realtime.ITranslatedString | null,
): LocalizedText {
  function readText(language: Language): string {
    const text = selectTranslation(source?.translation ?? [], language);
    // Plain text is not converted, because that would collapse its line breaks.
    return (HTML_PATTERN.test(text) ? convertHtmlToText(text) : text).trim();
  }

  return { en: readText('en'), fr: readText('fr') };
}
