/** A phone app has no reload. */
export function useUnloadWarning(_isEnabled: boolean): void {}
