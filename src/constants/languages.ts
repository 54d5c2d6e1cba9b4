export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguageSetting = Language | 'system';

export const DEFAULT_LANGUAGE: Language = 'en';
