import type { Language } from '../vocabulary';
import { ENGLISH_TERMS } from './english-terms';
import { GERMAN_TERMS } from './german-terms';
import type { Terms } from './terms';

export type { Terms };

export const TERMS: Record<Language, Terms> = {
  en: ENGLISH_TERMS,
  de: GERMAN_TERMS,
};
