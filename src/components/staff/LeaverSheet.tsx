import { union, without } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findDepartmentsWithoutPost } from '../../../domain/accounts/lastPosts';
import type { Device } from '../../../domain/model/device';
import type { Staff } from '../../../domain/model/staff';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { useLiveQuery } from '../../hooks/useLiveData';
import { describeError } from '../../i18n/labels';
import { buildSharedPostQuery } from '../../services/device/devices';
import { getServerTime } from '../../services/serverClock';
import { createThemedStyles } from '../../theme';
import { PendingState } from '../admin/PendingState';
import { LeaverBedsideDevices } from '../bedside/LeaverBedsideDevices';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/ChipGroup';
import { DeviceSummary } from '../station/DeviceRow';

interface PostChoiceProps {
  post: Device;
  isKept: boolean;
  departmentIdsWithoutPost: string[];
  onChange: (isKept: boolean) => void;
}

function PostChoice({ post, isKept, departmentIdsWithoutPost, onChange }: PostChoiceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = post.name ?? '';
  const departments = useAssignmentOptions()
    .getDepartmentNames(departmentIdsWithoutPost)
    .join(', ');
  return (
    <Card padded={false}>
      <DeviceSummary device={post} name={name} />
      <View style={styles.choice}>
        <ChipGroup
          accessibilityLabel={name}
          options={[
            { value: 'revoke', label: t('devices.revoke') },
            { value: 'keep', label: t('leaver.keep') },
          ]}
          value={isKept ? 'keep' : 'revoke'}
          onChange={(value) => onChange(value === 'keep')}
        />
        {departments !== '' && (
          <Banner tone="warning" message={t('leaver.lastBoard', { departments })} />
        )}
      </View>
    </Card>
  );
}

interface LeaverSheetProps {
  staff: Staff;
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: (keptPostIds: string[]) => Promise<void>;
  onClose: () => void;
}

/** Confirms a deactivation or demotion, and lists the shared posts that end with it unless kept. */
export function LeaverSheet({
  staff,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: LeaverSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const allPosts = useLiveQuery(buildSharedPostQuery(staff.hospitalId));
  const [keptPostIds, setKeptPostIds] = useState<string[]>([]);
  const [submitError, setSubmitError] = useState<unknown>(null);
  const ownPosts = (allPosts.data ?? [])
    .filter(({ createdByStaffId }) => createdByStaffId === staff.id)
    .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
  const revokedPostIds = ownPosts.map(({ id }) => id).filter((id) => !keptPostIds.includes(id));

  async function submitChoices() {
    setSubmitError(null);
    await onConfirm(keptPostIds).catch(setSubmitError);
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {submitError !== null && (
            <Banner tone="emergency" message={describeError(t, submitError)} />
          )}
          <Button
            size="large"
            variant="emergency"
            label={confirmLabel}
            disabled={allPosts.status !== 'ready'}
            onPress={submitChoices}
          />
        </>
      }
    >
      {message && <AppText>{message}</AppText>}
      {staff.isAdmin && <Banner tone="primary" message={t('leaver.adminMessage')} />}
      {allPosts.status !== 'ready' && <PendingState sources={[allPosts]} />}
      {ownPosts.length > 0 && (
        <View style={styles.heading}>
          <AppText role="heading" variant="bodyStrong">
            {t('leaver.posts')}
          </AppText>
          <AppText variant="secondary" tone="muted">
            {t('leaver.postsHint')}
          </AppText>
        </View>
      )}
      {ownPosts.map((post) => (
        <PostChoice
          key={post.id}
          post={post}
          isKept={keptPostIds.includes(post.id)}
          departmentIdsWithoutPost={findDepartmentsWithoutPost(
            post,
            allPosts.data ?? [],
            revokedPostIds,
            getServerTime(),
          )}
          onChange={(isKept) =>
            setKeptPostIds(isKept ? union(keptPostIds, [post.id]) : without(keptPostIds, post.id))
          }
        />
      ))}
      <LeaverBedsideDevices staff={staff} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { gap: spacing.xs },
  choice: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
