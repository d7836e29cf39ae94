import { isEqual } from 'es-toolkit';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REASON_KEYS, type ReasonKey } from '../../../domain/model/call';
import type { ChainType, StepSettings } from '../../../domain/model/chain';
import type { Department } from '../../../domain/model/hospital';
import type { Staff } from '../../../domain/model/staff';
import { useBeds } from '../../hooks/careTeams/useBeds';
import { createThemedStyles } from '../../theme';
import { PendingState } from '../admin/PendingState';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { SelectField } from '../common/SelectField';
import { PreviewAlertList } from './PreviewAlertList';

interface ChainPreviewProps {
  callType: ChainType;
  steps: StepSettings[];
  /** The departments that use `steps`. */
  departments: Department[];
  /** Unsaved roles, which override the department's. */
  reasonRoleIds: Partial<Record<ReasonKey, string | null>>;
  staff: Staff[];
}

/** Keeps "204 B" from reading "B 204" in a right-to-left picker. */
function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Compares its props by value, because a save replaces the drafts with equal stored values. */
export const ChainPreview = memo(function ChainPreview({
  callType,
  steps,
  departments,
  reasonRoleIds,
  staff,
}: ChainPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [departmentId, setDepartmentId] = useState<string | null>(null);
  const [roomId, setRoomId] = useState<string | null>(null);
  const [reasonKey, setReasonKey] = useState<ReasonKey>('water');
  const department = departments.find(({ id }) => id === departmentId) ?? departments[0];
  const beds = useBeds(department ? [department.id] : []);
  const bed = beds.data?.find(({ id }) => id === roomId) ?? beds.data?.[0];
  if (department === undefined) return null;
  const reasonRoleId = { ...department.reasonRoleIds, ...reasonRoleIds }[reasonKey] ?? null;

  return (
    <View role="group" aria-label={t('chains.preview.title')} style={styles.section}>
      <AppText role="heading" variant="secondaryStrong" tone="muted" style={styles.title}>
        {t('chains.preview.title')}
      </AppText>
      <View style={styles.fields}>
        {departments.length > 1 && (
          <SelectField
            label={t('common.department')}
            options={departments.map(({ id, name }) => ({ value: id, label: name }))}
            value={department.id}
            onChange={setDepartmentId}
            containerStyle={styles.field}
          />
        )}
        {bed && (
          <SelectField
            label={t('chains.preview.bed')}
            options={(beds.data ?? []).map(({ id, label }) => ({
              value: id,
              label: isolateDirection(label),
            }))}
            value={bed.id}
            onChange={setRoomId}
            containerStyle={styles.field}
          />
        )}
        {bed && callType === 'regular' && (
          <SelectField
            label={t('chains.preview.reason')}
            options={REASON_KEYS.map((value) => ({ value, label: t(`call.reason.${value}`) }))}
            value={reasonKey}
            onChange={setReasonKey}
            containerStyle={styles.field}
          />
        )}
      </View>
      {beds.status !== 'ready' && <PendingState sources={[beds]} />}
      {beds.data?.length === 0 && <Banner tone="neutral" message={t('chains.preview.noBeds')} />}
      {bed && (
        <PreviewAlertList
          input={{ roomId: bed.id, callType, steps, reasonKey, reasonRoleId }}
          staff={staff}
        />
      )}
    </View>
  );
}, isEqual);

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  section: { gap: spacing.sm },
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginBottom: spacing.xs },
  field: { flexGrow: 1, flexBasis: sizes.contentWidth.narrow / 3 },
}));
