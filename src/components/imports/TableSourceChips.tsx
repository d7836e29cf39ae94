import { useTranslation } from 'react-i18next';
import { TABLE_SOURCE_KINDS, type TableSourceKind } from '../../hooks/imports/useTableImport';
import { ChipGroup } from '../common/ChipGroup';

interface TableSourceChipsProps {
  accessibilityLabel: string;
  value: TableSourceKind;
  onChange: (kind: TableSourceKind) => void;
}

export function TableSourceChips(props: TableSourceChipsProps) {
  const { t } = useTranslation();
  const options = TABLE_SOURCE_KINDS.map((value) => ({
    value,
    label: t(`tableImport.sources.${value}`),
  }));
  return <ChipGroup options={options} {...props} />;
}
