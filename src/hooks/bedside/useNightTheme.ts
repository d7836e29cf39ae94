import { useEffect } from 'react';
import { setThemePreference } from '../../theme';
import { useServerTime } from '../useServerTime';

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 6;

/** Applies the dark theme at night, in the device's time zone, and returns whether it is night. */
export function useNightTheme(): boolean {
  const isNight = useServerTime(
    (now) => now.getHours() >= NIGHT_START_HOUR || now.getHours() < NIGHT_END_HOUR,
  );
  useEffect(() => {
    setThemePreference(isNight ? 'dark' : 'system');
    return () => setThemePreference('system');
  }, [isNight]);
  return isNight;
}
