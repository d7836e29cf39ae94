import { LANGUAGE_NAMES, LANGUAGES } from '../../../domain/languages';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
