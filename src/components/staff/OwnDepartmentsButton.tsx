import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { Button } from '../common/Button';
import { OwnDepartmentsSheet } from './OwnDepartmentsSheet';

/** Shown to an administrator without a department, where others are told to ask an administrator. */
export function OwnDepartmentsButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { departmentOptions, defaultDepartmentIds } = useAssignmentOptions();
  const [isChoosing, setIsChoosing] = useState(false);

  if (departmentOptions.length === 0) {
    return (
      <Button
        variant="outline"
        icon={Plus}
        label={t('departments.add')}
        onPress={() => navigation.navigate('AdminDepartments')}
      />
    );
  }
  return (
    <>
      <Button
        variant="outline"
        icon={Building}
        label={t('staffAdmin.chooseOwnDepartments')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OwnDepartmentsSheet
          suggestedIds={defaultDepartmentIds}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
