import { useServerTime } from '../../hooks/useServerTime';
import { formatElapsedTime } from '../../i18n/dateFormats';
import { AppText, type AppTextProps } from '../common/AppText';

interface ElapsedTimerProps extends Omit<AppTextProps, 'children'> {
  start: Date;
}

/** The only part of a card that renders each second. */
export function ElapsedTimer({ start, ...textProps }: ElapsedTimerProps) {
  const elapsedTime = useServerTime((now) => formatElapsedTime(start, now));
  return (
    <AppText role="timer" variant="heading" tabular {...textProps}>
      {elapsedTime}
    </AppText>
  );
}
