import { LANGUAGES, type Language } from '@evenway/core';
import type { Request } from 'express';

export function languageOf(request: Request): Language {
  return (request.acceptsLanguages(...LANGUAGES) || LANGUAGES[0]) as Language;
}
