import { useTranslation } from 'react-i18next';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Staff } from '../../../domain/model/staff';
import type { AssignmentDraft } from '../../hooks/careTeams/useAssignmentDraft';
import type { BedAssignments } from '../../hooks/careTeams/useBedAssignments';
import { useShortStaffNames, useStaffNames } from '../../hooks/useStaffNames';
import type { DepartmentBed } from '../../services/careTeams/bedLists';
import { createThemedStyles } from '../../theme';
import { Banner } from '../common/Banner';
import { ChipGroup } from '../common/ChipGroup';
import { ChipScroller } from '../common/ChipScroller';
import { BedTile, BedTileGrid } from './BedTileGrid';

interface AssignmentEditorProps {
  savedAssignments: BedAssignments;
  draft: AssignmentDraft;
  /** Whose beds a tap changes. Undefined if the user can give beds to nobody. */
  selectedStaff: Staff | undefined;
  /** Undefined for a nurse, who changes only her own beds. */
  onSelectStaff: ((staffId: string) => void) | undefined;
  /** Shown below the beds. */
  children: ReactNode;
}

export function AssignmentEditor({
  savedAssignments: { beds, assignments, handedBack },
  draft,
  selectedStaff,
  onSelectStaff,
  children,
}: AssignmentEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const staff = assignments.map((entry) => entry.staff);
  const getName = useStaffNames([...staff, ...handedBack.map((entry) => entry.staff)]);
  const getShortName = useShortStaffNames(staff);

  function buildStaffOption(member: Staff) {
    const count = draft.listRoomIds(member.id).length;
    return {
      value: member.id,
      label: `${getShortName(member)} ${count}`,
      accessibilityLabel: `${getName(member)}, ${t('assignBeds.bedCount', { count })}`,
    };
  }

  function renderTile({ id, label }: DepartmentBed) {
    const owner = staff.find((member) => member.id === draft.owners[id]);
    const isChecked = owner !== undefined && owner === selectedStaff;
    const changeRooms = isChecked ? draft.removeRooms : draft.addRooms;
    const uncheckedVariant = owner ? 'successTint' : 'outline';
    return (
      <BedTile
        label={label}
        caption={owner ? getShortName(owner) : t('assignBeds.team')}
        variant={isChecked ? 'primary' : uncheckedVariant}
        isChecked={isChecked}
        onPress={selectedStaff && (() => changeRooms(selectedStaff.id, [id]))}
      />
    );
  }

  function renderTakeOver(entry: BedAssignments['handedBack'][number], takerId: string) {
    const roomIds = entry.beds.map(({ id }) => id).filter((id) => draft.owners[id] === null);
    if (roomIds.length === 0) return null;
    return (
      <Banner
        key={entry.staff.id}
        tone="primary"
        icon={ArrowRightLeft}
        title={t('endShift.ended', { name: getName(entry.staff) })}
        message={t('assignBeds.bedCount', { count: roomIds.length })}
        action={{
          label: t('assignBeds.takeOverAction'),
          onPress: () => draft.addRooms(takerId, roomIds),
        }}
      />
    );
  }

  return (
    <>
      {selectedStaff && onSelectStaff && (
        <ChipScroller>
          <ChipGroup
            accessibilityLabel={t('assignBeds.person')}
            options={staff.map(buildStaffOption)}
            value={selectedStaff.id}
            onChange={onSelectStaff}
          />
        </ChipScroller>
      )}
      <ScrollView contentContainerStyle={styles.content}>
        {!selectedStaff && (
          <Banner
            tone="warning"
            message={t(onSelectStaff ? 'assignBeds.nobodyOnShift' : 'assignBeds.offShift')}
          />
        )}
        {selectedStaff && handedBack.map((entry) => renderTakeOver(entry, selectedStaff.id))}
        <BedTileGrid beds={beds} renderTile={renderTile} />
        {children}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
}));
