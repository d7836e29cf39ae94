import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ROOM_LABEL_LENGTH } from '../../../domain/limits';
import type { HelpLevel } from '../../../domain/model/helpRequest';
import { ChipGroup } from '../../components/common/ChipGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TextField } from '../../components/common/TextField';
import { HelpLevelButtons } from '../../components/help/HelpLevelButtons';
import { HelpRequestCard } from '../../components/help/HelpRequestCard';
import { ConnectionBanner } from '../../components/station/ConnectionBanner';
import { useSendHelpRequest } from '../../hooks/useHelpActions';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useStaffSession } from '../../hooks/useSession';

export function HelpScreen() {
  const { t } = useTranslation();
  const { staff, departments } = useStaffSession();
  const { helpRequests } = useOpenCalls();
  const sendHelpRequest = useSendHelpRequest();
  const [chosenDepartmentId, setChosenDepartmentId] = useState<string | null>(null);
  const [location, setLocation] = useState('');

  const ownDepartments = departments.filter(({ id }) => staff.departmentIds.includes(id));
  const department =
    ownDepartments.find(({ id }) => id === chosenDepartmentId) ?? ownDepartments[0];
  const ownRequests = helpRequests.filter(({ fromStaffId }) => fromStaffId === staff.id);

  if (department === undefined) {
    return (
      <ScreenLayout title={t('tabs.Help')} hasTabBar>
        <EmptyState
          icon={Building}
          title={t('myCalls.noDepartment.title')}
          message={t('help.noDepartment')}
        />
      </ScreenLayout>
    );
  }

  const sendFromLocation = async (level: HelpLevel) => {
    const origin = { departmentId: department.id, callId: null, location: location.trim() || null };
    if (await sendHelpRequest(level, origin)) setLocation('');
  };

  return (
    <ScreenLayout
      title={t('tabs.Help')}
      subtitle={t('help.subtitle', { department: department.name })}
      hasTabBar
    >
      <ConnectionBanner />
      {ownRequests.map((request) => (
        <HelpRequestCard key={request.id} request={request} />
      ))}
      {ownDepartments.length > 1 && (
        <ChipGroup
          accessibilityLabel={t('common.department')}
          options={ownDepartments.map(({ id, name }) => ({ value: id, label: name }))}
          value={department.id}
          onChange={setChosenDepartmentId}
        />
      )}
      <TextField
        label={t('help.location')}
        placeholder={t('help.locationExample')}
        value={location}
        onChangeText={setLocation}
        maxLength={MAX_ROOM_LABEL_LENGTH}
        returnKeyType="done"
      />
      <HelpLevelButtons onSelect={sendFromLocation} />
    </ScreenLayout>
  );
}
