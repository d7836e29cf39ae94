import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../../domain/calendarDays';
import type { Department } from '../../../domain/model/hospital';
import type { RosterColumn } from '../../../domain/rosters/rosterReading';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { SelectField } from '../../components/common/SelectField';
import { ColumnMappingCard } from '../../components/imports/ColumnMappingCard';
import { ImportColumns } from '../../components/imports/ImportColumns';
import { RosterImportPreview } from '../../components/imports/RosterImportPreview';
import { RosterQuestions } from '../../components/imports/RosterQuestions';
import { getColumnLabel } from '../../components/imports/tableLabels';
import { TableSourceChips } from '../../components/imports/TableSourceChips';
import { TableSourceFields } from '../../components/imports/TableSourceFields';
import { useRosterImport } from '../../hooks/imports/useRosterImport';
import type { TableSourceKind } from '../../hooks/imports/useTableImport';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';
import { useToday } from '../../hooks/reports/useReportFilters';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useSelectedDepartment } from '../../hooks/useSelectedDepartment';
import { formatDayRange } from '../../i18n/reportFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { requestConfirmation } from '../../services/feedback/confirmation';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { ShiftsScreen } from './ShiftsScreen';

const GRID_FIELD_NAMES: RosterColumn[] = ['name', 'firstName', 'lastName', 'department'];

interface RosterImportFormProps {
  departments: Department[];
  department: Department;
  onSelectDepartment: (departmentId: string) => void;
}

function RosterImportForm({ departments, department, onSelectDepartment }: RosterImportFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const today = useToday();
  const [kind, setKind] = useState<TableSourceKind>('file');
  const [importedDay, setImportedDay] = useState<Day | null>(null);
  const rosterImport = useRosterImport(kind, department);
  const { tableImport, reading, plan, dayRange, difference } = rosterImport;
  const { table } = tableImport;
  const isGrid = reading?.layout === 'grid';

  // Leaving waits for a render, in which the confirmation is switched off.
  useLeaveConfirmation(reading !== null && importedDay === null);
  const showWeek = useEffectEvent((day: Day) =>
    navigation.popTo('AdminShifts', { departmentId: department.id, day }),
  );
  useEffect(() => {
    if (importedDay !== null) showWeek(importedDay);
  }, [importedDay]);

  async function submitImport() {
    if (!plan || !dayRange || !difference) return;
    const removedCount = difference.removedShifts.length;
    const losses = compact([
      removedCount > 0 && t('rosterImport.removedCount', { number: removedCount }),
      plan.problems.length > 0 && t('tableImport.errorCount', { number: plan.problems.length }),
    ]);
    const isConfirmed =
      losses.length === 0 ||
      (await requestConfirmation({
        title: t('rosterImport.confirmTitle', { department: department.name }),
        message: [formatDayRange(dayRange, language), ...losses].join('\n'),
        confirmLabel: t('rosterImport.confirm'),
      }));
    if (!isConfirmed) return;
    await rosterImport.submit();
    showToast(t('rosterImport.imported'));
    const includesToday = dayRange.firstDay <= today && today <= dayRange.lastDay;
    setImportedDay(includesToday ? today : dayRange.firstDay);
  }

  return (
    <AdminLayout
      section="AdminShifts"
      isSubpage
      title={t('rosterImport.title')}
      action={{
        label: t('rosterImport.submit'),
        disabled: difference === null,
        onPress: () => runWithErrorToast(submitImport),
      }}
    >
      <TableSourceChips
        accessibilityLabel={t('rosterImport.title')}
        value={kind}
        onChange={setKind}
      />
      <ImportColumns
        source={
          <>
            <Card>
              {departments.length > 1 && (
                <SelectField
                  label={t('common.department')}
                  options={departments.map(({ id, name }) => ({ value: id, label: name }))}
                  value={department.id}
                  onChange={onSelectDepartment}
                />
              )}
              <TableSourceFields
                tableImport={tableImport}
                fileHint={t('rosterImport.fileHint')}
                pasteHint={t('rosterImport.pasteHint')}
              />
            </Card>
            {reading && plan && (
              <RosterQuestions rosterImport={rosterImport} reading={reading} plan={plan} />
            )}
          </>
        }
        mapping={
          <ColumnMappingCard
            tableImport={tableImport}
            fieldNames={isGrid ? GRID_FIELD_NAMES : undefined}
          >
            {table && isGrid && reading.ignoredColumns.length > 0 && (
              <AppText variant="secondary" tone="muted">
                {t('tableImport.ignoredColumns', {
                  names: reading.ignoredColumns
                    .map((index) => getColumnLabel(t, table, index))
                    .join(', '),
                })}
              </AppText>
            )}
          </ColumnMappingCard>
        }
        preview={<RosterImportPreview rosterImport={rosterImport} />}
      />
    </AdminLayout>
  );
}

export function RosterImportScreen() {
  const departments = useManagedDepartments();
  const { department, selectDepartment } = useSelectedDepartment(departments);
  // Shifts offers to add the first department.
  if (!department) return <ShiftsScreen />;
  return (
    <RosterImportForm
      departments={departments}
      department={department}
      onSelectDepartment={selectDepartment}
    />
  );
}
