import type { Day } from '../../../domain/calendarDays';
import type { FieldFrameProps } from './FieldFrame';

export interface DayFieldProps extends FieldFrameProps {
  value: Day | null;
  onChange: (value: Day | null) => void;
}
