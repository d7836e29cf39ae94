import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Banner } from '../common/Banner';

/** A room link loads none of the staff app, so a signed-in browser's tab stops ringing. */
export function StaffTabNotice({ onBack, children }: { onBack: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Banner
        tone="warning"
        filled
        message={t('patient.staffTab.message')}
        action={{ label: t('patient.staffTab.back'), onPress: onBack }}
        style={styles.banner}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(() => ({ page: { flex: 1 }, banner: { borderRadius: 0 } }));
