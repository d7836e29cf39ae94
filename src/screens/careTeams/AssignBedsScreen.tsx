import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Department } from '../../../domain/model/hospital';
import { AdminLayout } from '../../components/admin/AdminLayout';
import { PendingState } from '../../components/admin/PendingState';
import { AssignmentEditor } from '../../components/careTeams/AssignmentEditor';
import { AssignmentFooter } from '../../components/careTeams/AssignmentFooter';
import { offerPreset } from '../../components/careTeams/offerPreset';
import { PresetBanner } from '../../components/careTeams/PresetBanner';
import { ChipGroup } from '../../components/common/ChipGroup';
import { ChipScroller } from '../../components/common/ChipScroller';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScreenFocusContext } from '../../context/ScreenFocusContext';
import { useAssignmentDraft } from '../../hooks/careTeams/useAssignmentDraft';
import { useBedAssignments } from '../../hooks/careTeams/useBedAssignments';
import { useAppNavigation, useGoBack } from '../../hooks/navigation/useAppNavigation';
import { useLeaveConfirmation } from '../../hooks/navigation/useLeaveConfirmation';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useSelectedDepartment } from '../../hooks/useSelectedDepartment';
import { useIsAdmin, useMemberSession, useOwnStaffId } from '../../hooks/useSession';
import { saveAssignments } from '../../services/careTeams/careTeams';
import { confirmDiscard } from '../../services/feedback/confirmDiscard';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { showToast } from '../../services/feedback/toast';
import { getMemberDepartmentIds } from '../../services/session/sessionStore';
import { useAppTheme } from '../../theme';

interface DepartmentBedsProps {
  department: Department;
  departments: Department[];
  onSelectDepartment: (departmentId: string) => void;
}

function NoBedsState({ departmentId }: { departmentId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const action = {
    icon: Plus,
    label: t('setupGuide.steps.rooms.title'),
    onPress: () => navigation.navigate('AdminRoomImport', { departmentId }),
  };
  return (
    <EmptyState
      icon={BedDouble}
      title={t('assignBeds.noBeds.title')}
      {...(isAdmin ? { action } : { message: t('assignBeds.noBeds.message') })}
    />
  );
}

function DepartmentBeds({ department, departments, onSelectDepartment }: DepartmentBedsProps) {
  const { t } = useTranslation();
  const { spacing } = useAppTheme();
  const goBack = useGoBack();
  const ownStaffId = useOwnStaffId();
  const managedDepartments = useManagedDepartments();
  const savedAssignments = useBedAssignments(department.id);
  const draft = useAssignmentDraft(savedAssignments.data);
  const [chosenStaffId, setChosenStaffId] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  // At a shared post the server decides, by the PIN that is entered for the save.
  const canAssignOthers = ownStaffId === null || managedDepartments.includes(department);
  const staff = savedAssignments.data?.assignments.map((entry) => entry.staff) ?? [];
  const selectedStaff = canAssignOthers
    ? (staff.find(({ id }) => id === chosenStaffId) ?? staff[0])
    : staff.find(({ id }) => id === ownStaffId);
  const hasChanges = draft.selections.length > 0 && !isSaved;
  const hasBeds = Boolean(savedAssignments.data?.beds.length);

  useLeaveConfirmation(hasChanges);
  // Leaves after a render has switched that question off, and only while no call covers this screen.
  const isFocused = use(ScreenFocusContext);
  const leaveScreen = useEffectEvent(goBack);
  useEffect(() => {
    if (isSaved && isFocused) leaveScreen();
  }, [isSaved, isFocused]);

  async function saveDraft(): Promise<void> {
    await runWithErrorToast(async () => {
      const input = { departmentId: department.id, assignments: draft.selections };
      const { applyOfferedPreset } = await saveAssignments(input);
      showToast(t('assignBeds.saved'));
      if (applyOfferedPreset) await offerPreset(applyOfferedPreset);
      setIsSaved(true);
    });
  }

  async function selectDepartment(departmentId: string): Promise<void> {
    if (departmentId === department.id) return;
    if (!hasChanges || (await confirmDiscard())) onSelectDepartment(departmentId);
  }

  const layoutProps = {
    title: t(canAssignOthers ? 'assignBeds.title' : 'assignBeds.ownTitle'),
    contentStyle: { gap: spacing.xs },
    scrollable: false,
    footer: hasBeds && selectedStaff && (
      <AssignmentFooter
        staff={staff}
        selectedStaff={selectedStaff}
        draft={draft}
        canSplit={canAssignOthers}
        onSave={saveDraft}
      />
    ),
    children: (
      <>
        {departments.length > 1 && (
          <ChipScroller>
            <ChipGroup
              accessibilityLabel={t('common.department')}
              options={departments.map(({ id, name }) => ({ value: id, label: name }))}
              value={department.id}
              onChange={selectDepartment}
            />
          </ChipScroller>
        )}
        {savedAssignments.status !== 'ready' && <PendingState sources={[savedAssignments]} />}
        {savedAssignments.data && !hasBeds && <NoBedsState departmentId={department.id} />}
        {savedAssignments.data && hasBeds && (
          <AssignmentEditor
            savedAssignments={savedAssignments.data}
            draft={draft}
            selectedStaff={selectedStaff}
            onSelectStaff={canAssignOthers ? setChosenStaffId : undefined}
          >
            {savedAssignments.data.assignments.some(({ beds }) => beds.length > 0) && (
              <PresetBanner department={department} canApply={canAssignOthers} />
            )}
          </AssignmentEditor>
        )}
      </>
    ),
  };
  if (managedDepartments.length > 0)
    return <AdminLayout section="AssignBeds" isSubpage {...layoutProps} />;
  return <ScreenLayout maxWidth="wide" onBack={goBack} {...layoutProps} />;
}

export function AssignBedsScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const session = useMemberSession();
  const managedDepartments = useManagedDepartments();

  const ownIds = getMemberDepartmentIds(session);
  const departments = session.departments.filter(
    (department) => ownIds.includes(department.id) || managedDepartments.includes(department),
  );
  const { department, selectDepartment } = useSelectedDepartment(departments);

  if (department === undefined) {
    return (
      <ScreenLayout title={t('assignBeds.title')} onBack={goBack}>
        <EmptyState icon={Building} title={t('myCalls.noDepartment.title')} />
      </ScreenLayout>
    );
  }
  return (
    <DepartmentBeds
      key={department.id}
      department={department}
      departments={departments}
      onSelectDepartment={selectDepartment}
    />
  );
}
