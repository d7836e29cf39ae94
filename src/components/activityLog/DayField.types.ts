import type { FieldFrameProps } from '../common/FieldFrame';

export interface DayFieldProps extends FieldFrameProps {
  /** Any time of the day in the device's time zone, or null for no day. */
  value: Date | null;
  onChange: (value: Date | null) => void;
}
