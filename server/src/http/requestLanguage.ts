import type { Request } from 'express';
import { LANGUAGES, type Language } from '../model/language.js';

/** The best match for the Accept-Language header; English when nothing matches. */
export function getRequestLanguage(request: Request): Language {
  return request.acceptsLanguages(...LANGUAGES) === 'fr' ? 'fr' : 'en';
}
