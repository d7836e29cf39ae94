import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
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
    <Card padded={false} style={styles.panel}>
      {/* The panel has no control of its own, so the keyboard needs the scroll view's focus. */}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="bodyStrong">
          {t('station.roster.title')}
        </AppText>
        <ShiftRosterList roster={roster} />
      </ScrollView>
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

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  panel: {
    alignSelf: 'flex-start',
    width: sizes.sidebarWidth + sizes.circle.md,
    maxHeight: '96%',
    marginTop: spacing.sm,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
