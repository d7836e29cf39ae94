import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_STAFF_IMPORT_ROW_COUNT } from '../../../domain/limits';
import { createStaffPreview, type Answer } from '../../../domain/staffImport/staffPreview';
import {
  createStaffFields,
  getHeaderlessStaffMapping,
  readStaffRows,
} from '../../../domain/staffImport/staffTable';
import { hasNameColumn } from '../../../domain/tables/nameColumns';
import { buildListedStaffQuery } from '../../services/staff/staff';
import { useLiveQuery } from '../useLiveData';
import { useStaffSession } from '../useSession';
import { useTableImport, type TableSourceKind } from './useTableImport';

export function useStaffImport(kind: TableSourceKind) {
  const { t } = useTranslation();
  const { hospital, roles, departments } = useStaffSession();
  const accounts = useLiveQuery(buildListedStaffQuery(hospital.id));
  const [answers, setAnswers] = useState<Partial<Record<string, Answer>>>({});

  const fields = useMemo(
    () =>
      createStaffFields({
        name: t('tableImport.nameColumns.name'),
        firstName: t('tableImport.nameColumns.firstName'),
        lastName: t('tableImport.nameColumns.lastName'),
        role: t('invites.role'),
        department: t('common.department'),
        login: t('account.login'),
      }),
    [t],
  );
  const tableImport = useTableImport({
    kind,
    fields,
    maxRowCount: MAX_STAFF_IMPORT_ROW_COUNT,
    getHeaderlessMapping: getHeaderlessStaffMapping,
  });
  const { table, mapping } = tableImport;

  const preview = useMemo(() => {
    if (table === null || !hasNameColumn(mapping) || accounts.data === undefined) return null;
    const existing = { accounts: accounts.data, roles, departments };
    return createStaffPreview(readStaffRows(table, mapping), existing, answers);
  }, [table, mapping, accounts.data, roles, departments, answers]);

  function setAnswer(key: string, answer: Answer) {
    setAnswers((current) => ({ ...current, [key]: answer }));
  }

  return { tableImport, accounts, preview, answers, setAnswer };
}

export type StaffImport = ReturnType<typeof useStaffImport>;
