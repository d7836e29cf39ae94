/** React Native delivers hardware key presses only to a text input, so the app takes no switch. */
export function useSwitchPress(_onPress: () => void): void {}
