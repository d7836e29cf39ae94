import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStaffSession } from '../../hooks/useSession';
import { listRoleNames } from '../../i18n/labels';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { IconRow } from '../common/IconRow';
import { Pill } from '../common/Pill';
import { OwnDepartmentsButton } from '../staff/OwnDepartmentsButton';

export function ProfileCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { staff, hospital, departments, roles } = useStaffSession();
  const ownDepartments = departments.filter(({ id }) => staff.departmentIds.includes(id));
  const roleNames = listRoleNames(t, roles, staff.roleIds);

  return (
    <Card style={styles.card}>
      <IconRow
        icon={<Avatar name={staff.displayName} tone="primary" size="lg" filled />}
        style={styles.identity}
        contentStyle={styles.text}
      >
        <AppText variant="heading">{staff.displayName}</AppText>
        <AppText variant="label" tone="primary">
          {roleNames.join(' · ')}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {hospital.name}
        </AppText>
      </IconRow>
      <View role="group" aria-label={t('common.departments')} style={styles.departments}>
        {ownDepartments.map(({ id, name }) => (
          <Pill key={id} tone="primary" size="large" label={name} />
        ))}
        {ownDepartments.length === 0 && staff.isAdmin && <OwnDepartmentsButton />}
        {ownDepartments.length === 0 && !staff.isAdmin && (
          <AppText variant="secondary" tone="muted">
            {t('profile.noDepartments')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  identity: { gap: spacing.lg },
  text: { gap: spacing.xs },
  departments: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
