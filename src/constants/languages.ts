export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguageSetting = Language | 'system';

export const DEFAULT_LANGUAGE: Language = 'en';

/** BCP 47 tags for system voices and pickers. Both use a 24-hour clock. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };
