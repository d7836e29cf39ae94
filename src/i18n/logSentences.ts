import { addDays } from 'date-fns/addDays';
import type { TFunction } from 'i18next';
import { isDay } from '../../domain/calendarDays';
import { isLanguage, LANGUAGE_NAMES, type Language } from '../../domain/languages';
import { REASON_KEYS } from '../../domain/model/call';
import { CHAIN_TYPES } from '../../domain/model/chain';
import { HELP_LEVELS } from '../../domain/model/helpRequest';
import type { LogChange, LogEntry, LogValue } from '../../domain/model/logEntry';
import { BUILT_IN_ROLES } from '../../domain/model/staff';
import { formatDate, formatDay } from './dateFormats';

const STAFF_STATUSES = ['pending', 'active', 'rejected', 'disabled'] as const;
/** Noon of a Sunday, so that adding an ISO weekday gives that day in any time zone. */
const REFERENCE_SUNDAY = new Date(2024, 0, 7, 12);

function isOneOf<Value extends string>(values: readonly Value[], text: string): text is Value {
  return values.some((value) => value === text);
}

/** Built-in roles and chain targets are logged by id, and custom roles by name. */
function getTargetName(t: TFunction, target: string): string {
  if (target === 'assigned_nurse') return t('chains.assignedNurse');
  if (target === 'department_nurses') return t('chains.departmentNurses');
  if (target === 'whole_hospital') return t('chains.wholeHospital');
  return isOneOf(BUILT_IN_ROLES, target) ? t(`role.${target}`) : target;
}

function formatText(t: TFunction, field: string, text: string): string {
  if (field === 'roleIds' || field === 'targets') return getTargetName(t, text);
  if (field === 'defaultLang' && isLanguage(text)) return LANGUAGE_NAMES[text];
  if (field === 'type' && isOneOf(CHAIN_TYPES, text)) return t(`call.type.${text}`);
  if (field === 'level' && isOneOf(HELP_LEVELS, text)) return t(`call.helpLevel.${text}`);
  if (field === 'status' && isOneOf(STAFF_STATUSES, text)) {
    return t(`activityLog.staffStatus.${text}`);
  }
  return text;
}

function formatValue(t: TFunction, field: string, value: LogValue): string {
  if (typeof value === 'boolean') return t(`activityLog.values.${value}`);
  if (typeof value === 'number') {
    return field.endsWith('Seconds') ? t('chains.seconds', { number: value }) : String(value);
  }
  const texts = [value ?? []].flat().map((text) => formatText(t, field, text));
  return texts.join(', ') || t('activityLog.values.none');
}

function getFieldName(t: TFunction, language: Language, { field, position }: LogChange): string {
  if (field === 'shifts' && position !== null) {
    return formatDate(addDays(REFERENCE_SUNDAY, position), 'weekday', language);
  }
  if (isDay(field)) return formatDay(field, 'weekdayAndDate', language);
  const name = t(`activityLog.fields.${field}`, field);
  return position === null ? name : t('activityLog.stepField', { number: position, field: name });
}

function getEntrySubject(t: TFunction, { action, targetId, targetLabel }: LogEntry): string {
  if (action === 'chain_updated') {
    // The label is the department's name, or the call type again for the hospital's chain.
    const typeName = formatText(t, 'type', targetId);
    return targetLabel === targetId ? typeName : `${typeName} · ${targetLabel}`;
  }
  if (action === 'reason_role_updated' && isOneOf(REASON_KEYS, targetId)) {
    return `${t(`call.reason.${targetId}`)} · ${targetLabel}`;
  }
  if (action.startsWith('role_') && isOneOf(BUILT_IN_ROLES, targetId)) return t(`role.${targetId}`);
  return targetLabel ?? '';
}

/** The sentence of a call or help request holds its last change: a type, step, level or colleague. */
function hasInlineChange({ action }: LogEntry): boolean {
  return action.startsWith('call_') || action.startsWith('help_');
}

export function describeLogEntry(t: TFunction, entry: LogEntry): string {
  const lastChange = entry.changes.at(-1);
  const key = `activityLog.actions.${entry.action}` as const;
  return t(entry.actorName === null ? [`${key}_noActor`, key] : key, {
    defaultValue: entry.action,
    actor: entry.actorName,
    target: getEntrySubject(t, entry),
    value: lastChange ? formatValue(t, lastChange.field, lastChange.after) : '',
  });
}

/** One line for each field, with its old and new value. */
export function describeLogChanges(t: TFunction, language: Language, entry: LogEntry): string[] {
  if (hasInlineChange(entry)) return [];
  return entry.changes.map((change) =>
    t(change.before === null ? 'activityLog.newValue' : 'activityLog.change', {
      field: getFieldName(t, language, change),
      before: formatValue(t, change.field, change.before),
      after: formatValue(t, change.field, change.after),
    }),
  );
}
