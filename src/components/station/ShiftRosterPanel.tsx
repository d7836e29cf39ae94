import { useTranslation } from 'react-i18next';
import type { ShiftRoster } from '../../hooks/station/useShiftRoster';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Card } from '../common/Card';
import { ShiftRosterList } from './ShiftRosterList';

export function ShiftRosterPanel({ roster }: { roster: ShiftRoster }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.panel}>
      <AppText role="heading" variant="bodyStrong">
        {t('station.roster.title')}
      </AppText>
      <ShiftRosterList roster={roster} />
    </Card>
  );
}

export function ShiftRosterSheet({
  roster,
  onClose,
}: {
  roster: ShiftRoster;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('station.roster.title')} onClose={onClose}>
      <Card>
        <ShiftRosterList roster={roster} />
      </Card>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  panel: { width: sizes.sidebarWidth + sizes.circle.xs },
}));
