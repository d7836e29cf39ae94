import { MAX_OPERATOR_KEY_LENGTH } from '../../../domain/requests/accounts';
import type { RegistrationSettings } from '../core/dependencies';

/** Attempts are limited for each address only, so the key itself must be too long to guess. */
const MIN_OPERATOR_KEY_LENGTH = 20;
const OPERATOR_KEY_PATTERN = new RegExp(
  `^[\\w+/=.-]{${MIN_OPERATOR_KEY_LENGTH},${MAX_OPERATOR_KEY_LENGTH}}$`,
);

/** Throws for an invalid value, which the build therefore reports before a deploy. */
export function parseRegistrationSettings({
  WARDLIGHT_OPERATOR_KEY: operatorKey = '',
  WARDLIGHT_OPEN_REGISTRATION: openValue = '',
}: Record<string, string | undefined>): RegistrationSettings {
  if (operatorKey !== '' && !OPERATOR_KEY_PATTERN.test(operatorKey)) {
    throw new Error(
      `WARDLIGHT_OPERATOR_KEY must have ${MIN_OPERATOR_KEY_LENGTH} to ${MAX_OPERATOR_KEY_LENGTH} letters, digits or characters of "_+/=.-".`,
    );
  }
  if (!['', 'true', 'false'].includes(openValue)) {
    throw new Error(`WARDLIGHT_OPEN_REGISTRATION must be "true" or "false", not "${openValue}".`);
  }
  return { isOpen: openValue === 'true', operatorKey: operatorKey || null };
}

/** The content of the .env file that the Firebase CLI deploys as the functions' environment. */
export function formatRegistrationSettings({ isOpen, operatorKey }: RegistrationSettings): string {
  return `WARDLIGHT_OPEN_REGISTRATION=${isOpen}\nWARDLIGHT_OPERATOR_KEY=${operatorKey ?? ''}\n`;
}
