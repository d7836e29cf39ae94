import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LOG_CATEGORIES } from '../../../domain/model/logEntry';
import { sortByLabel } from '../../../domain/text';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useMemberSession } from '../../hooks/useSession';
import { useStaffNames } from '../../hooks/useStaffNames';
import { describeError } from '../../i18n/labels';
import type { LogFilter } from '../../services/activityLog/logEntries';
import { buildListedStaffQuery } from '../../services/staff/staff';
import { createThemedStyles } from '../../theme';
import type { SelectOption } from '../common/ChipGroup';
import { DayField } from '../common/DayField';
import type { FieldFrameProps } from '../common/FieldFrame';
import { SelectField } from '../common/SelectField';

/** No id starts with an asterisk. */
const ALL = '*';

interface FilterSelectProps<Value extends string> extends FieldFrameProps {
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterSelect<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: FilterSelectProps<Value>) {
  const { t } = useTranslation();
  return (
    <SelectField<Value | typeof ALL>
      {...fieldProps}
      options={[{ value: ALL, label: t('activityLog.all') }, ...options]}
      value={value ?? ALL}
      onChange={(selectedValue) => onChange(selectedValue === ALL ? null : selectedValue)}
    />
  );
}

export interface LogFilterFieldsProps {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
  horizontal?: boolean;
}

export function LogFilterFields({ filter, onChange, horizontal = false }: LogFilterFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hospital, departments } = useMemberSession();
  const staff = useLiveQuery(buildListedStaffQuery(hospital.id));

  const fieldStyle = horizontal && styles.field;
  const { firstDay, lastDay } = filter;
  const isReversed = firstDay && lastDay && lastDay < firstDay;
  const getStaffName = useStaffNames(staff.data ?? []);
  const personOptions = sortByLabel(staff.data ?? [], getStaffName).map((member) => ({
    value: member.id,
    label: getStaffName(member),
  }));

  return (
    <View style={[styles.fields, horizontal && styles.row]}>
      <FilterSelect
        containerStyle={[fieldStyle, horizontal && styles.wideField]}
        label={t('activityLog.action')}
        options={LOG_CATEGORIES.map((value) => ({
          value,
          label: t(`activityLog.categories.${value}`),
        }))}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      <FilterSelect
        containerStyle={fieldStyle}
        label={t('activityLog.person')}
        options={personOptions}
        value={filter.staffId}
        error={staff.status === 'error' ? describeError(t, staff.error) : undefined}
        onChange={(staffId) => onChange({ ...filter, staffId })}
      />
      {departments.length > 1 && (
        <FilterSelect
          containerStyle={fieldStyle}
          label={t('common.department')}
          options={departments.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.departmentId}
          onChange={(departmentId) => onChange({ ...filter, departmentId })}
        />
      )}
      <View style={[styles.fields, horizontal && [styles.row, styles.dayRange]]}>
        <DayField
          label={t('activityLog.from')}
          containerStyle={fieldStyle}
          value={firstDay}
          onChange={(day) => onChange({ ...filter, firstDay: day })}
        />
        <DayField
          label={t('activityLog.to')}
          containerStyle={fieldStyle}
          value={lastDay}
          error={isReversed ? t('activityLog.rangeReversed') : undefined}
          onChange={(day) => onChange({ ...filter, lastDay: day })}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  field: { flexGrow: 1, flexBasis: sizes.contentWidth.narrow / 3 },
  // The two days wrap to the next line together.
  dayRange: { flexGrow: 2, flexBasis: (sizes.contentWidth.narrow / 3) * 2 + spacing.md },
  wideField: { flexBasis: sizes.contentWidth.narrow / 2 },
}));
