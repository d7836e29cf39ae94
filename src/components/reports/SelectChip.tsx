import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CHAIN_TYPES, type ChainType } from '../../../domain/model/chain';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useStaffSession } from '../../hooks/useSession';
import { getTypeFilterLabel } from '../../i18n/reportFormats';
import { BottomSheet } from '../common/BottomSheet';
import { Chip } from '../common/Chip';
import { ChipGroup, type SelectOption } from '../common/ChipGroup';

/** No id starts with an asterisk. */
const ALL = '*';

interface SheetChipProps {
  title: string;
  label: string;
  selected: boolean;
  renderContent: (closeSheet: () => void) => ReactNode;
}

/** A filter's current value, which opens a sheet to change it. */
export function SheetChip({ title, label, selected, renderContent }: SheetChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        selected={selected}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={closeSheet}>
          {renderContent(closeSheet)}
        </BottomSheet>
      )}
    </>
  );
}

interface SelectionProps<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
}

interface SelectChipProps<Value extends string> extends SelectionProps<Value> {
  title: string;
  options: SelectOption<Value | typeof ALL>[];
}

function SelectChip<Value extends string>(props: SelectChipProps<Value>) {
  const { title, options, value, onChange } = props;
  return (
    <SheetChip
      title={title}
      label={options.find((option) => option.value === (value ?? ALL))?.label ?? title}
      selected={value !== null}
      renderContent={(closeSheet) => (
        <ChipGroup
          accessibilityLabel={title}
          options={options}
          value={value ?? ALL}
          onChange={(newValue) => {
            onChange(newValue === ALL ? null : newValue);
            closeSheet();
          }}
        />
      )}
    />
  );
}

export function CallTypeChip(props: SelectionProps<ChainType>) {
  const { t } = useTranslation();
  const options = [null, ...CHAIN_TYPES].map((type) => ({
    value: type ?? ALL,
    label: getTypeFilterLabel(t, type),
  })) satisfies SelectOption<ChainType | typeof ALL>[];
  return <SelectChip<ChainType> {...props} title={t('reports.type')} options={options} />;
}

/** Empty for someone with one department. Only an administrator can choose all. */
export function DepartmentChip(props: SelectionProps<string>) {
  const { t } = useTranslation();
  const { isAdmin } = useStaffSession().staff;
  const options = useManagedDepartments().map(({ id, name }) => ({ value: id, label: name }));
  if (options.length < 2) return null;
  const allOptions = isAdmin ? [{ value: ALL, label: t('reports.allDepartments') }] : [];
  return (
    <SelectChip {...props} title={t('common.department')} options={[...allOptions, ...options]} />
  );
}
