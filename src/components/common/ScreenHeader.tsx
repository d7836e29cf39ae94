import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  useAppTheme,
  useFontScale,
  useIsStackedLayout,
  useIsCompactLayout,
} from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** In dp at a font scale of 1. `trailing` wraps below a title that would be narrower. */
const MIN_TITLE_WIDTHS = { heading: 120, title: 180 };
/** Keeps a word of twelve letters whole beside the back button of a 320 dp window. */
const MAX_TITLE_SCALE = 1.5;
/** The average width of a bold letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.62;

function getLongestWordLength(text: string): number {
  return Math.max(...text.split(' ').map((word) => word.length));
}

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
  const { typography } = useAppTheme();
  const styles = useStyles();
  const titleScale = Math.min(useFontScale(), MAX_TITLE_SCALE);
  const isCompactLayout = useIsCompactLayout();
  const isTitleLarge = titleSize === 'large' && !isCompactLayout;
  const isPatient = audience === 'patient';
  const isStacked = useIsStackedLayout();
  const hasTitleRow = isStacked && Boolean(title && onBack && trailing);
  const hasSubtitleRow = isStacked && Boolean(subtitle);
  const titleVariant = isTitleLarge ? 'title' : 'heading';

  /** A short title needs less than the minimum. In large text, it may wrap between words. */
  function getMinTitleWidth(): number {
    const defaultWidth = MIN_TITLE_WIDTHS[titleVariant];
    if (subtitle && !hasSubtitleRow) return defaultWidth;
    const letterCount = isStacked ? getLongestWordLength(title ?? '') : (title ?? '').length;
    const letterWidth = typography[titleVariant].fontSize * LETTER_WIDTH_RATIO;
    return Math.min(defaultWidth, letterCount * letterWidth);
  }
  const minTitleWidth = getMinTitleWidth() * titleScale;

  const subtitleView =
    typeof subtitle === 'string' ? (
      <AppText
        variant={isPatient || isTitleLarge ? 'body' : 'secondary'}
        tone="muted"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {subtitle}
      </AppText>
    ) : (
      subtitle && <View style={styles.subtitle}>{subtitle}</View>
    );
  const titles = (
    <View
      style={[
        styles.titles,
        isPatient && styles.patientTitles,
        { flexBasis: hasTitleRow ? '100%' : minTitleWidth },
      ]}
    >
      {title && (
        <AppText role="heading" variant={titleVariant} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </AppText>
      )}
      {!hasSubtitleRow && subtitleView}
    </View>
  );

  return (
    <View style={styles.container}>
      <View style={[styles.header, isStacked && !onBack && styles.trailingAbove]}>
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
      </View>
      {hasSubtitleRow && subtitleView}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  container: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  trailingAbove: { flexWrap: 'wrap-reverse' },
  titles: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  patientTitles: { minHeight: sizes.patientTouchTarget },
  subtitle: { marginTop: spacing.xs },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    marginStart: 'auto',
  },
}));
