import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REASON_KEYS, type ReasonKey } from '../../../domain/model/call';
import { toRoleTarget } from '../../../domain/model/chain';
import type { RoutingDrafts } from '../../hooks/admin/useRoutingDrafts';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useStaffSession } from '../../hooks/useSession';
import { REASON_ICONS } from '../calls/reasonIcons';
import { BottomSheet } from '../common/BottomSheet';
import { ChipGroup } from '../common/ChipGroup';
import { EditConflictNotice } from '../common/EditConflictNotice';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { Pill } from '../common/Pill';
import { getTargetName } from './chainLabels';

/** No role id is empty. */
const NO_ROLE = '';

export function ReasonRoleSection({ drafts }: { drafts: RoutingDrafts }) {
  const { t } = useTranslation();
  const { roles } = useStaffSession();
  const { roleOptions } = useAssignmentOptions();
  const [editedKey, setEditedKey] = useState<ReasonKey | null>(null);
  const firstStepLabel = t('chains.step', { number: 1 });
  const getLabel = (roleId: string | null | undefined) =>
    roleId ? getTargetName(t, toRoleTarget(roleId), roles) : firstStepLabel;

  return (
    <>
      <ListSection title={t('chains.reasons.title')} footnote={t('chains.reasons.hint')}>
        {REASON_KEYS.map((key) => (
          <View key={key}>
            <ListRow
              icon={REASON_ICONS[key]}
              title={t(`call.reason.${key}`)}
              value={drafts.values[key] ? undefined : firstStepLabel}
              trailing={
                drafts.values[key] && <Pill tone="primary" label={getLabel(drafts.values[key])} />
              }
              onPress={() => setEditedKey(key)}
            />
            {key in drafts.conflicts && (
              <EditConflictNotice
                savedText={getLabel(drafts.conflicts[key])}
                onUseSaved={() => drafts.discardEdit(key)}
              />
            )}
          </View>
        ))}
      </ListSection>
      {editedKey && (
        <BottomSheet
          title={t(`call.reason.${editedKey}`)}
          subtitle={t('chains.reasons.question')}
          onClose={() => setEditedKey(null)}
        >
          <ChipGroup
            accessibilityLabel={t('chains.reasons.question')}
            options={[{ value: NO_ROLE, label: firstStepLabel }, ...roleOptions]}
            value={drafts.values[editedKey] ?? NO_ROLE}
            onChange={(roleId) => {
              drafts.setValue(editedKey, roleId === NO_ROLE ? null : roleId);
              setEditedKey(null);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
