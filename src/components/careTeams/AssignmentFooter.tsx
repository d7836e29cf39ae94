import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Staff } from '../../../domain/model/staff';
import type { AssignmentDraft } from '../../hooks/careTeams/useAssignmentDraft';
import { useStaffNames } from '../../hooks/useStaffNames';
import { createThemedStyles } from '../../theme';
import { ActionMenuButton, type MenuAction } from '../common/ActionMenu';
import { Button } from '../common/Button';
import { SplitSheet } from './SplitSheet';

interface AssignmentFooterProps {
  /** Everyone on shift in the department. */
  staff: Staff[];
  selectedStaff: Staff;
  draft: AssignmentDraft;
  canSplit: boolean;
  onSave: () => Promise<void>;
}

export function AssignmentFooter({
  staff,
  selectedStaff,
  draft,
  canSplit,
  onSave,
}: AssignmentFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getName = useStaffNames(staff);
  const [isSplitting, setIsSplitting] = useState(false);
  const selectedRoomIds = draft.listRoomIds(selectedStaff.id);

  function buildTakeOverAction(colleague: Staff): MenuAction | false {
    const roomIds = draft.listRoomIds(colleague.id);
    if (colleague.id === selectedStaff.id || roomIds.length === 0) return false;
    return {
      icon: ArrowRightLeft,
      label: t('assignBeds.takeOver', { name: getName(colleague) }),
      description: t('assignBeds.bedCount', { count: roomIds.length }),
      onPress: () => draft.addRooms(selectedStaff.id, roomIds),
    };
  }

  return (
    <View style={styles.row}>
      <ActionMenuButton
        title={getName(selectedStaff)}
        subtitle={t('assignBeds.bedCount', { count: selectedRoomIds.length })}
        actions={[
          ...staff.map(buildTakeOverAction),
          {
            icon: Eraser,
            tone: 'neutral',
            label: t('assignBeds.release'),
            disabled: selectedRoomIds.length === 0,
            onPress: () => draft.removeRooms(selectedStaff.id, selectedRoomIds),
          },
        ]}
      />
      {canSplit && (
        <Button
          variant="outline"
          label={t('assignBeds.split')}
          onPress={() => setIsSplitting(true)}
          style={styles.button}
        />
      )}
      <Button
        label={t('assignBeds.save')}
        disabled={draft.selections.length === 0}
        onPress={onSave}
        style={styles.button}
      />
      {isSplitting && (
        <SplitSheet
          staff={staff}
          onSplit={draft.splitRooms}
          onClose={() => setIsSplitting(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    alignSelf: 'flex-end',
    width: '100%',
    maxWidth: sizes.contentWidth.narrow,
  },
  button: { flexGrow: 1, flexShrink: 1 },
}));
