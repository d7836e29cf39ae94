import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  useFontScale,
  useIsStackedLayout,
  useIsCompactLayout,
} from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** In dp at a font scale of 1. `trailing` wraps below a title that would be narrower. */
const MIN_TITLE_WIDTHS = { heading: 130, title: 180 };
/** Keeps a word of twelve letters whole beside the back button of a 320 dp window. */
const MAX_TITLE_SCALE = 1.5;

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
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const isTitleLarge = titleSize === 'large' && !isCompactLayout;
  const isPatient = audience === 'patient';
  const isStacked = useIsStackedLayout();
  const hasTitleRow = isStacked && Boolean(onBack && trailing);
  const hasSubtitleRow = isStacked && Boolean(subtitle);
  const titleVariant = isTitleLarge ? 'title' : 'heading';
  const minTitleWidth = MIN_TITLE_WIDTHS[titleVariant] * Math.min(useFontScale(), MAX_TITLE_SCALE);

  const subtitleView =
    typeof subtitle === 'string' ? (
      <AppText variant={isPatient || isTitleLarge ? 'body' : 'secondary'} tone="muted">
        {subtitle}
      </AppText>
    ) : (
      subtitle && <View style={styles.subtitle}>{subtitle}</View>
    );
  const titles = (
    <View style={[styles.titles, { flexBasis: hasTitleRow ? '100%' : minTitleWidth }]}>
      {title && (
        <AppText role="heading" variant={titleVariant} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </AppText>
      )}
      {!hasSubtitleRow && subtitleView}
    </View>
  );

  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          directional
          size={isPatient ? 'large' : 'medium'}
          accessibilityLabel={t('common.back')}
          onPress={onBack}
        />
      )}
      {!hasTitleRow && titles}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasTitleRow && titles}
      {hasSubtitleRow && <View style={styles.subtitleRow}>{subtitleView}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  subtitle: { marginTop: spacing.xs },
  subtitleRow: { width: '100%' },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
}));
