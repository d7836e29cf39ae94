import { phoneSchema } from '../../../domain/fields';
import { formatStationPhone, requireDialablePhone } from './stationPhones';

test.each([
  ['555 010 0142 x11', '555 010 0142 x11'],
  ['555 010 0142 ext. 11', '555 010 0142 x11'],
  ['555 010 0142 #11', '555 010 0142 x11'],
  ['+1 (555) 010-0142,11', '+1 555 010 0142 x11'],
  ['555 0100,,2,11', '555 0100 x,2,11'],
  ['+44 (0)20 7946 0958', '+44 20 7946 0958'],
  ['0044 (0)20 7946 0958', '0044 20 7946 0958'],
  ['(+44) 20 7946 0958', '+44 20 7946 0958'],
  ['+39 06 1234 5678', '+39 06 1234 5678'],
  ['555 010 0142 / 555 010 0143', '555 010 0142'],
  ['555 010 0142, 555 010 0143', '555 010 0142'],
  ['+44 20 7946 0958/59', '+44 20 7946 0958'],
  ['+49 30 123456 / 123457', '+49 30 123456'],
  ['+49 (0)30/123456-78', '+49 30 12345678'],
  ['030/123456', '030/123456'],
  ['212/555-0100', '212/555-0100'],
  ['4455', '4455'],
  ['4455/4456', '4455'],
  ['x4455', 'x4455'],
  ['*11#', '*11#'],
  ['+٩٦٦ ١١ ٢٣٤ ٥٦٧٨', '+966 11 234 5678'],
  ['\u202A+1 555‑010‑0142\u202C', '+1 555 010 0142'],
])('"%s" is accepted and dials "%s"', (typedText, expectedText) => {
  const storedText = phoneSchema.parse(typedText);
  requireDialablePhone(storedText);
  expect(formatStationPhone(storedText)).toBe(expectedText);
});

test.each([
  '+44 20 79',
  '+999 1234 5678',
  '555 + 0100',
  '555 x 010 x 01 42',
  '555 010 0142 555 010 0143',
])('"%s" cannot be dialed', (text) => {
  expect(() => requireDialablePhone(text)).toThrow(
    expect.objectContaining({ code: 'phone_invalid' }),
  );
});

test.each(['ask at the desk', '---', '555 CALL'])('the form refuses "%s"', (text) => {
  expect(phoneSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'phoneFormat' }]);
});
