import BedSingle from 'lucide-react-native/icons/bed-single';
import Hospital from 'lucide-react-native/icons/hospital';
import LogIn from 'lucide-react-native/icons/log-in';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { BrandPanel } from '../../components/auth/BrandPanel';
import { RevokedBanner } from '../../components/auth/RevokedBanner';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { LanguageSheetButton } from '../../components/patient/LanguageSheetButton';
import { LastRoomCard } from '../../components/patient/LastRoomCard';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { getAppServices } from '../../services/appServices';
import { useLayoutSize } from '../../theme';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const layoutSize = useLayoutSize();
  const isDesktop = layoutSize === 'desktop';

  return (
    <AuthLayout
      title={isDesktop ? t('welcome.title') : undefined}
      trailing={<LanguageSheetButton />}
    >
      <RevokedBanner />
      <LastRoomCard />
      {getAppServices().welcomeContent}
      {!isDesktop && (
        <BrandPanel
          showsFeatures={layoutSize === 'tablet'}
          style={layoutSize === 'phone' && styles.panel}
        />
      )}
      <Button
        size="large"
        variant="primaryTint"
        icon={BedSingle}
        label={t('welcome.patient')}
        onPress={() => navigation.navigate('EnterRoomCode')}
      />
      <Button
        size="large"
        icon={LogIn}
        label={t('signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <ListSection>
        <ListRow
          icon={UserPlus}
          title={t('join.title')}
          subtitle={t('welcome.joinHint')}
          onPress={() => navigation.navigate('JoinHospital')}
        />
        <ListRow
          icon={Hospital}
          title={t('createHospital.title')}
          subtitle={t('welcome.createHint')}
          onPress={() => navigation.navigate('CreateHospital')}
        />
      </ListSection>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1 } });
