import type { TFunction } from 'i18next';
import type { Language } from '../../../domain/languages';
import type { CallPoint } from '../../../domain/requests/callPoints';
import { formatDate } from '../../i18n/dateFormats';

export function describeLastTest(
  t: TFunction,
  { lastTest }: CallPoint,
  language: Language,
  timeZone: string,
): string {
  if (lastTest === null) return t('callPoints.neverTested');
  const date = formatDate(lastTest.at, 'date', language, timeZone);
  return t('callPoints.lastTest', { date, name: lastTest.testerName });
}
