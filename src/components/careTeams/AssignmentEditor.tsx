import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listBedRanges } from '../../../domain/careTeams/bedRanges';
import type { Staff } from '../../../domain/model/staff';
import type { AssignmentDraft } from '../../hooks/careTeams/useAssignmentDraft';
import type { BedAssignments, StaffBeds } from '../../hooks/careTeams/useBedAssignments';
import { useShortStaffNames, useStaffNames } from '../../hooks/useStaffNames';
import type { DepartmentBed } from '../../services/careTeams/bedLists';
import { createThemedStyles, useIsStackedLayout } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { ChipScroller } from '../common/ChipScroller';
import { DividedScrollView } from '../common/DividedScrollView';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { BedTile, BedTileGrid, type BedTileProps } from './BedTileGrid';

interface AssignmentTileProps extends Omit<BedTileProps, 'onPress'> {
  roomId: string;
  /** The owner after a tap. Null is the team, and undefined disables the tile. */
  nextOwnerId: string | null | undefined;
  onSetOwner: AssignmentDraft['setOwner'];
}

/** Memoized, so that a tap renders one tile instead of the whole department. */
const AssignmentTile = memo(function AssignmentTile({
  roomId,
  nextOwnerId,
  onSetOwner,
  ...tileProps
}: AssignmentTileProps) {
  const handlePress = nextOwnerId === undefined ? undefined : () => onSetOwner(roomId, nextOwnerId);
  return <BedTile {...tileProps} onPress={handlePress} />;
});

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
  const isStacked = useIsStackedLayout();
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
    const uncheckedVariant = owner ? 'successTint' : 'outline';
    return (
      <AssignmentTile
        roomId={id}
        label={label}
        caption={owner ? getShortName(owner) : t('assignBeds.team')}
        variant={isChecked ? 'primary' : uncheckedVariant}
        isChecked={isChecked}
        nextOwnerId={selectedStaff && draft.getToggledOwnerId(selectedStaff.id, id)}
        onSetOwner={draft.setOwner}
      />
    );
  }

  /** The row stays after its beds are taken, so that the grid does not move under a finger. */
  function renderTakeOver(entry: StaffBeds, takerId: string) {
    const roomIds = entry.beds.map(({ id }) => id);
    const freeRoomIds = roomIds.filter((id) => draft.owners[id] === null);
    const name = getName(entry.staff);
    return (
      <ListRow
        key={entry.staff.id}
        title={t('endShift.ended', { name })}
        subtitle={listBedRanges(beds, roomIds).join(', ')}
        trailing={
          <Button
            variant="primaryTint"
            label={t('assignBeds.takeOverAction')}
            accessibilityLabel={t('assignBeds.takeOver', { name })}
            disabled={freeRoomIds.length === 0}
            onPress={() => draft.addRooms(takerId, freeRoomIds)}
          />
        }
      />
    );
  }

  const hint = selectedStaff && (
    <AppText variant="secondary" tone="muted">
      {t(onSelectStaff ? 'assignBeds.hint' : 'assignBeds.ownHint')}
    </AppText>
  );
  return (
    <>
      {!isStacked && hint}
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
      <DividedScrollView
        hasHeader
        hasFooter={selectedStaff !== undefined}
        contentContainerStyle={styles.content}
      >
        {isStacked && hint}
        {!selectedStaff && (
          <Banner
            tone="warning"
            message={t(onSelectStaff ? 'assignBeds.nobodyOnShift' : 'assignBeds.offShift')}
          />
        )}
        {selectedStaff && handedBack.length > 0 && (
          <ListSection>
            {handedBack.map((entry) => renderTakeOver(entry, selectedStaff.id))}
          </ListSection>
        )}
        <BedTileGrid beds={beds} renderTile={renderTile} />
        {children}
      </DividedScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.lg, paddingVertical: spacing.xs },
}));
