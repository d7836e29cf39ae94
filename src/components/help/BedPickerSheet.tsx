import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ROOM_LABEL_LENGTH } from '../../../domain/limits';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import { useRequestResult } from '../../hooks/useAsyncState';
import { useMemberSession } from '../../hooks/useSession';
import { describeError } from '../../i18n/labels';
import { listBeds, setHelpLocation } from '../../services/calls/helpActions';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { getMemberDepartmentIds } from '../../services/session/sessionStore';
import { createThemedStyles } from '../../theme';
import { BedTileGrid } from '../careTeams/BedTileGrid';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { ChipScroller } from '../common/ChipScroller';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { TextField } from '../common/TextField';

/** The departments that the server lets this member name, their own first. */
function useDepartmentOptions({ departmentId, level }: HelpRequest) {
  const session = useMemberSession();
  const ownIds = getMemberDepartmentIds(session);
  const [ownDepartments, otherDepartments] = partition(
    session.departments,
    ({ id }) => id === departmentId || ownIds.includes(id),
  );
  const canNameAny = level === 'critical_all' && session.status === 'staff';
  return [...ownDepartments, ...(canNameAny ? otherDepartments : [])].map(({ id, name }) => ({
    value: id,
    label: name,
  }));
}

export function BedPickerSheet({
  request,
  onClose,
}: {
  request: HelpRequest;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const options = useDepartmentOptions(request);
  const [departmentId, setDepartmentId] = useState(request.departmentId ?? options[0]?.value ?? '');
  const [typedLocation, setTypedLocation] = useState('');
  const beds = useRequestResult(departmentId, () => listBeds(departmentId));
  const selectedLabel = departmentId === request.departmentId ? request.roomLabel : null;
  const hasTypedLocation = typedLocation.trim() !== '';

  async function saveLocation(location: string) {
    const input = { helpRequestId: request.id, departmentId, location };
    if (await runWithErrorToast(() => setHelpLocation(input))) onClose();
  }

  return (
    <BottomSheet
      title={t('help.pickBed')}
      subtitle={t('help.pickBedHint')}
      onClose={onClose}
      hasUnsavedChanges={hasTypedLocation}
      footer={
        hasTypedLocation && (
          <Button
            size="large"
            label={t('common.save')}
            onPress={() => saveLocation(typedLocation)}
          />
        )
      }
    >
      {options.length > 1 && (
        <ChipScroller>
          <ChipGroup
            accessibilityLabel={t('common.department')}
            options={options}
            value={departmentId}
            onChange={setDepartmentId}
          />
        </ChipScroller>
      )}
      {beds.status === 'loading' && <LoadingState />}
      {beds.status === 'error' && (
        <ErrorState message={describeError(t, beds.error)} onRetry={beds.retry} />
      )}
      {beds.data && (
        <BedTileGrid
          beds={beds.data}
          renderTile={({ label }) => (
            <Button
              label={label}
              variant={label === selectedLabel ? 'primary' : 'outline'}
              onPress={() => saveLocation(label)}
              style={styles.bed}
            />
          )}
        />
      )}
      <TextField
        label={t('help.otherPlace')}
        placeholder={t('help.locationExample')}
        value={typedLocation}
        onChangeText={setTypedLocation}
        maxLength={MAX_ROOM_LABEL_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={hasTypedLocation ? () => void saveLocation(typedLocation) : undefined}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bed: { flexGrow: 1, paddingHorizontal: spacing.xs },
}));
