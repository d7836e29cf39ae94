import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ROOM_LABEL_LENGTH } from '../../../domain/limits';
import type { HelpLevel } from '../../../domain/model/helpRequest';
import type { Department } from '../../../domain/model/hospital';
import { useSendHelpRequest } from '../../hooks/useHelpActions';
import { BottomSheet } from '../common/BottomSheet';
import { ChipGroup } from '../common/ChipGroup';
import { IconButton } from '../common/IconButton';
import { HelpLevelButtons } from '../help/HelpLevelButtons';

interface SharedPostHelpButtonProps {
  postName: string | null;
  departments: Department[];
}

/** A shared post has no Get help tab. Its requests name the post as the location. */
export function SharedPostHelpButton({ postName, departments }: SharedPostHelpButtonProps) {
  const { t } = useTranslation();
  const sendHelpRequest = useSendHelpRequest();
  const [isOpen, setIsOpen] = useState(false);
  const [chosenDepartmentId, setChosenDepartmentId] = useState<string | null>(null);
  const department = departments.find(({ id }) => id === chosenDepartmentId) ?? departments[0];
  if (department === undefined) return null;

  const sendFromPost = async (level: HelpLevel) => {
    const location = postName?.slice(0, MAX_ROOM_LABEL_LENGTH) ?? null;
    const origin = { departmentId: department.id, callId: null, location };
    if (await sendHelpRequest(level, origin)) setIsOpen(false);
  };

  return (
    <>
      <IconButton
        icon={Megaphone}
        accessibilityLabel={t('tabs.Help')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('tabs.Help')}
        subtitle={department.name}
        onClose={() => setIsOpen(false)}
      >
        {departments.length > 1 && (
          <ChipGroup
            accessibilityLabel={t('common.department')}
            options={departments.map(({ id, name }) => ({ value: id, label: name }))}
            value={department.id}
            onChange={setChosenDepartmentId}
          />
        )}
        <HelpLevelButtons onSelect={sendFromPost} />
      </BottomSheet>
    </>
  );
}
