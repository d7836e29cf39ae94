import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCoreTranslation } from '../../i18n/useCoreTranslation';
import { createThemedStyles, useIsTextCramped } from '../../theme';
import { AppText } from './AppText';
import { ChevronLeft } from './coreIcons';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  /** A string is shown as muted text; any other node, such as a Pill, is shown as it is. */
  subtitle?: ReactNode;
  onBack?: () => void;
  trailing?: ReactNode;
  /** Defaults to `small` beside a back button and to `large` otherwise. */
  titleSize?: 'small' | 'large';
  /** `patient` enlarges the back button and the subtitle to the patient minimums. */
  audience?: 'staff' | 'patient';
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
  titleSize = onBack ? 'small' : 'large',
  audience = 'staff',
}: ScreenHeaderProps) {
  const { t } = useCoreTranslation();
  const styles = useStyles();
  const isTextCramped = useIsTextCramped();
  const isTitleLarge = titleSize === 'large' && !isTextCramped;
  const isPatient = audience === 'patient';
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            directional
            size={isPatient ? 'large' : 'medium'}
            accessibilityLabel={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.titles}>
          {title && (
            <AppText role="heading" variant={isTitleLarge ? 'title' : 'heading'}>
              {title}
            </AppText>
          )}
          {typeof subtitle === 'string' ? (
            <AppText variant={isPatient || isTitleLarge ? 'body' : 'secondary'} tone="muted">
              {subtitle}
            </AppText>
          ) : (
            subtitle && <View style={styles.subtitle}>{subtitle}</View>
          )}
        </View>
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  leading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: sizes.contentWidth.narrow / 3,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
  subtitle: { marginTop: spacing.xs },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
}));
