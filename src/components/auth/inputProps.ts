import type { TextInputProps } from 'react-native';

export const LOGIN_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'username',
} satisfies TextInputProps;

/** The return key moves to the next field and keeps the keyboard open. */
export const NEXT_INPUT_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;
