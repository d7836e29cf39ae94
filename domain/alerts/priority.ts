import type { Alert } from '../model/alert';

export const PRIORITIES = { none: 0, regular: 1, emergency: 2, critical: 3 };

export function getAlertPriority(type: Alert['type']): number {
  if (type === 'critical_all') return PRIORITIES.critical;
  return type === 'regular' || type === 'need_help' ? PRIORITIES.regular : PRIORITIES.emergency;
}
