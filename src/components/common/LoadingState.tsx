import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { ListSkeleton } from './ListSkeleton';

export function LoadingState({ rowCount }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="status" style={styles.container}>
      <ListSkeleton rowCount={rowCount} />
      <AppText variant="secondary" tone="muted" align="center">
        {t('common.loading')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignSelf: 'stretch', gap: spacing.lg, paddingVertical: spacing.xs },
}));
