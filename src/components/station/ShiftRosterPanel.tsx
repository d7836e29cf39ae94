import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AlertOverlay } from '../alerts/AlertOverlay';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Card } from '../common/Card';
import { ShiftRosterList, type ShiftRosterListProps } from './ShiftRosterList';

export function ShiftRosterPanel(listProps: ShiftRosterListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.panel}>
      <AppText role="heading" variant="bodyStrong">
        {t('station.roster.title')}
      </AppText>
      <ShiftRosterList {...listProps} />
    </Card>
  );
}

export function ShiftRosterSheet({
  onClose,
  ...listProps
}: ShiftRosterListProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('station.roster.title')}
      onClose={onClose}
      // A row opens another sheet, and iOS drops a Modal that opens while another one is closing.
      Overlay={Platform.OS === 'ios' ? AlertOverlay : undefined}
    >
      <Card>
        <ShiftRosterList {...listProps} />
      </Card>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  panel: { width: sizes.sidebarWidth + sizes.circle.xs },
}));
