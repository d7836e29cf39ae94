import { createElement } from 'react';
import type { TimeRange } from '../../../domain/model/shift';
import { useAppTheme } from '../../theme';
import { getShiftIcon } from './scheduleLabels';

export function ShiftIcon({ times }: { times: TimeRange }) {
  const { colors, sizes } = useAppTheme();
  return createElement(getShiftIcon(times), { size: sizes.icon.sm, color: colors.muted });
}
