import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBannerContext } from '../../context/ScreenBannerContext';
import { createThemedStyles } from '../../theme';
import { Banner } from '../common/Banner';

/** A patient's page loads none of the staff app, so a signed-in browser's tab stops ringing. */
export function StaffTabNotice({ onBack, children }: { onBack: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const banner = (
    <Banner
      tone="warning"
      message={t('patient.staffTab.message')}
      action={{ label: t('patient.staffTab.back'), onPress: onBack }}
      style={styles.banner}
    />
  );
  return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>;
}

const useStyles = createThemedStyles(({ spacing }) => ({ banner: { marginTop: spacing.sm } }));
