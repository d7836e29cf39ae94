import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { AccountSection } from '../../components/profile/AccountSection';
import { NextShiftsSection } from '../../components/profile/NextShiftsSection';
import { PreferencesSection } from '../../components/profile/PreferencesSection';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { ReadinessSection } from '../../components/profile/ReadinessSection';
import { ShiftSection } from '../../components/profile/ShiftSection';
import { SoundTestSection } from '../../components/profile/SoundTestSection';
import { useProfileActions } from '../../hooks/useProfileActions';
import { createThemedStyles, useLayoutSize } from '../../theme';

export function StaffProfileScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useLayoutSize() !== 'phone';
  const { signOut } = useProfileActions();
  const columnStyle = [styles.stack, isWide && styles.column];

  return (
    <ScreenLayout title={t('tabs.Profile')} maxWidth="wide" hasTabBar>
      <ProfileCard />
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={columnStyle}>
          <ShiftSection />
          <ReadinessSection />
          <NextShiftsSection />
          <SoundTestSection />
        </View>
        <View style={columnStyle}>
          <PreferencesSection />
          <AccountSection />
          <Button
            variant="emergencyTint"
            size="large"
            icon={LogOut}
            label={t('common.signOut')}
            onPress={signOut}
          />
        </View>
      </View>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stack: { gap: spacing.xxl },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
}));
