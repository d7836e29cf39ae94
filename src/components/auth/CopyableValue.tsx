import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { copyWithToast } from './copyWithToast';

interface CopyableValueProps {
  label: string;
  value: string;
  /** Shown in place of `value`, which is still what is copied. */
  displayText?: string;
  hint?: string;
  testID?: string;
}

export function CopyableValue({
  label,
  value,
  displayText = value,
  hint,
  testID,
}: CopyableValueProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="secondaryStrong" tone="muted">
            {label}
          </AppText>
          <AppText selectable variant="heading" tabular testID={testID}>
            {displayText}
          </AppText>
        </View>
        <IconButton
          icon={Copy}
          accessibilityLabel={t('account.copyValue', { label })}
          onPress={() => copyWithToast(value)}
        />
      </View>
      {hint && (
        <AppText variant="secondary" tone="muted">
          {hint}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
}));
