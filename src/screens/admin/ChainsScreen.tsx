import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getChain } from '../../../domain/chains/chainEditing';
import { CHAIN_TYPES, type ChainStep, type ChainType } from '../../../domain/model/chain';
import type { Department } from '../../../domain/model/hospital';
import type { Staff } from '../../../domain/model/staff';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { PendingState } from '../../components/admin/PendingState';
import { ChainSettings } from '../../components/chains/ChainSettings';
import { Banner } from '../../components/common/Banner';
import { ChipGroup } from '../../components/common/ChipGroup';
import { SelectField } from '../../components/common/SelectField';
import { useActiveStaff, useChainSteps } from '../../hooks/admin/useAdminData';
import { useRoutingDrafts } from '../../hooks/admin/useRoutingDrafts';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useStaffSession } from '../../hooks/useSession';
import { confirmDiscard } from '../../services/feedback/confirmDiscard';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { createThemedStyles } from '../../theme';

/** No department id starts with a hyphen. */
const HOSPITAL_SCOPE = '-hospital';

interface Selection {
  /** A department's id, or `HOSPITAL_SCOPE`. */
  scope: string;
  callType: ChainType;
}

interface ChainEditorProps {
  department: Department | null;
  callType: ChainType;
  chainSteps: ChainStep[];
  staff: Staff[];
  onSelect: (changes: Partial<Selection>) => void;
}

function ChainEditor({ department, callType, chainSteps, staff, onSelect }: ChainEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAdmin } = useStaffSession().staff;
  const scopeOptions = [
    ...(isAdmin ? [{ value: HOSPITAL_SCOPE, label: t('chains.wholeHospital') }] : []),
    ...useManagedDepartments().map(({ id, name }) => ({ value: id, label: name })),
  ];
  const drafts = useRoutingDrafts(chainSteps, department);
  useLeaveConfirmation(drafts.hasChanges);

  async function saveSettings() {
    if (await runWithErrorToast(drafts.saveDrafts)) showToast(t('common.saved'));
  }

  async function selectScope(scope: string) {
    if (!drafts.hasChanges || (await confirmDiscard())) onSelect({ scope });
  }

  return (
    <AdminLayout
      section="AdminChains"
      action={{ label: t('common.save'), disabled: !drafts.hasChanges, onPress: saveSettings }}
    >
      <View style={styles.selectors}>
        {scopeOptions.length > 1 && (
          <SelectField
            label={t('chains.scope')}
            options={scopeOptions}
            value={department?.id ?? HOSPITAL_SCOPE}
            onChange={(scope) => void selectScope(scope)}
            containerStyle={styles.scope}
          />
        )}
        <View style={styles.types}>
          <ChipGroup
            accessibilityLabel={t('chains.callType')}
            options={CHAIN_TYPES.map((value) => ({ value, label: t(`chains.types.${value}`) }))}
            value={callType}
            onChange={(value) => onSelect({ callType: value })}
          />
        </View>
      </View>
      {drafts.hasChanges && <Banner tone="primary" message={t('chains.unsaved')} />}
      <ChainSettings
        callType={callType}
        department={department}
        hospitalSteps={getChain(chainSteps, callType)}
        drafts={drafts}
        staff={staff}
      />
    </AdminLayout>
  );
}

export function ChainsScreen() {
  const { isAdmin } = useStaffSession().staff;
  const departments = useManagedDepartments();
  const chainSteps = useChainSteps();
  const staff = useActiveStaff();
  const [selection, setSelection] = useState<Selection>({
    scope: HOSPITAL_SCOPE,
    callType: isAdmin ? 'emergency' : 'regular',
  });
  const department =
    departments.find(({ id }) => id === selection.scope) ?? (isAdmin ? null : departments[0]);

  if (chainSteps.status !== 'ready' || staff.status !== 'ready' || department === undefined) {
    return (
      <AdminLayout section="AdminChains">
        <PendingState sources={[chainSteps, staff]} />
      </AdminLayout>
    );
  }
  return (
    <ChainEditor
      key={department?.id ?? HOSPITAL_SCOPE}
      department={department}
      callType={selection.callType}
      chainSteps={chainSteps.data}
      staff={staff.data}
      onSelect={(changes) => setSelection({ ...selection, ...changes })}
    />
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  selectors: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.md },
  types: { maxWidth: '100%' },
  scope: {
    flexGrow: 1,
    flexBasis: sizes.contentWidth.narrow / 2,
    maxWidth: sizes.contentWidth.narrow,
  },
}));
