import { createContext, use } from 'react';

import { en } from './locales/en';
import { ru } from './locales/ru';

export type Language = 'ru' | 'en';
export type Translation = typeof en;

const TRANSLATIONS: Record<Language, Translation> = { en, ru };

export const LanguageContext = createContext<Language>('ru');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useTranslation(): Translation {
  return TRANSLATIONS[useLanguage()];
}
