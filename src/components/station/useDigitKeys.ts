/** React Native delivers hardware key presses only to a text input, so phones use the pad alone. */
export function useDigitKeys(_onDigit: (digit: string) => void, _onDelete: () => void): void {}
