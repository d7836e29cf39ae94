import { parseEnv } from 'node:util';
import { formatRegistrationSettings, parseRegistrationSettings } from './registrationSettings';

test('registration is closed without settings', () => {
  expect(parseRegistrationSettings({})).toEqual({ isOpen: false, operatorKey: null });
});

test.each([
  { isOpen: false, operatorKey: null },
  { isOpen: true, operatorKey: 'aB3+/=_.-'.repeat(3) },
])('the deployed file gives the functions %j', (settings) => {
  const environment = parseEnv(formatRegistrationSettings(settings)) as Record<string, string>;
  expect(parseRegistrationSettings(environment)).toEqual(settings);
});

test.each([
  ['WARDLIGHT_OPERATOR_KEY', 'a'.repeat(19)],
  ['WARDLIGHT_OPERATOR_KEY', `${'a'.repeat(20)} #`],
  ['WARDLIGHT_OPEN_REGISTRATION', 'yes'],
])('%s refuses "%s"', (name, value) => {
  expect(() => parseRegistrationSettings({ [name]: value })).toThrow(name);
});
