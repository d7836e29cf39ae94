// Only the server loads libphonenumber-js, so that no download of the app carries its metadata.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { RequestError } from '../../../domain/errors';

/** An area code or an extension has fewer digits. */
const MIN_SUBSCRIBER_DIGIT_COUNT = 7;

/** E.164 allows 15 digits, which a dialing prefix such as 0011 can precede. */
const MAX_DIGIT_COUNT = 19;

/** The "(0)" of "0044 (0)20", which is dialed only without the country code. */
const TRUNK_PREFIX_PATTERN = /^(00\s?\d{1,3})\s*\(0\)\s*/;
const EXTENSION_PATTERN = /^(.*?\d)\s*(?:,|#|x|ext\.?)\s*([\d,]+)#?$/i;

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function parseInternationalNumber(text: string) {
  return parsePhoneNumberFromString(text.replace(/^\(\+/, '+('), { extract: false });
}

/** Whether `prefix`, which a slash follows, is only the start of a number, as in "030/123456". */
function isAreaCode(prefix: string, nextPart: string): boolean {
  const digitCount = countDigits(parseInternationalNumber(prefix)?.nationalNumber ?? prefix);
  if (digitCount >= MIN_SUBSCRIBER_DIGIT_COUNT) return false;
  return /^\(?[+0]/.test(prefix) || digitCount < countDigits(nextPart);
}

function getFirstNumber(text: string): string {
  const [list = ''] = text.split(new RegExp(`,(?=(?:\\D*\\d){${MIN_SUBSCRIBER_DIGIT_COUNT}})`));
  const [firstPart = '', nextPart = ''] = list.split('/');
  const hasAreaCode = nextPart !== '' && isAreaCode(firstPart, nextPart);
  return (hasAreaCode ? `${firstPart}/${nextPart}` : firstPart).trim();
}

function parseStationPhone(text: string) {
  const firstNumber = getFirstNumber(text.replace(TRUNK_PREFIX_PATTERN, '$1 '));
  const [, number = firstNumber, extension] = EXTENSION_PATTERN.exec(firstNumber) ?? [];
  return { number, extension, internationalNumber: parseInternationalNumber(number) };
}

/**
 * The first number of `text` as a patient's page shows and dials it: every digit is dialed, and
 * " x" precedes an extension. A number without a country code stays as it was typed.
 */
export function formatStationPhone(text: string): string {
  const { number, extension, internationalNumber } = parseStationPhone(text);
  const numberText = internationalNumber?.formatInternational() ?? number;
  return extension === undefined ? numberText : `${numberText} x${extension}`;
}

/** Throws `phone_invalid` if `text` would dial a number that cannot exist. It may be empty. */
export function requireDialablePhone(text: string): void {
  if (text === '') return;
  const { number, internationalNumber } = parseStationPhone(text);
  const isDialable = number.includes('+')
    ? internationalNumber?.isPossible()
    : /^(?:x|ext)?[^a-z]*\d[^a-z]*$/i.test(number) && countDigits(number) <= MAX_DIGIT_COUNT;
  if (!isDialable) throw new RequestError('phone_invalid', 'stationPhone cannot be dialed');
}
