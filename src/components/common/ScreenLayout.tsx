import { use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderActionContext } from '../../context/HeaderActionContext';
import { ScreenBannerContext } from '../../context/ScreenBannerContext';
import { ScreenFocusContext } from '../../context/ScreenFocusContext';
import {
  createThemedStyles,
  useAppTheme,
  useFontScale,
  useHasRoomForPinning,
  useLayoutSize,
  type AppTheme,
} from '../../theme';
import { DividedScrollView } from './DividedScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** In dp at a font scale of 1. From it, a patient's footer that cannot be pinned below goes beside. */
const MIN_WIDTH_FOR_SIDE_FOOTER = 560;

interface ScreenLayoutProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself. */
  scrollable?: boolean;
  /** Pass false for a list that pads its own content, so that card shadows are not clipped. */
  padded?: boolean;
  maxWidth?: keyof AppTheme['sizes']['contentWidth'];
  /** A tab bar below the screen already covers the bottom safe area. */
  hasTabBar?: boolean;
  /** Set beside another layout, which already shows the alert banner and the header action. */
  isPanel?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ScreenLayout({
  children,
  footer,
  scrollable = true,
  padded = true,
  audience,
  maxWidth = audience === 'patient' ? 'narrow' : 'medium',
  hasTabBar = false,
  isPanel = false,
  contentStyle,
  testID,
  trailing,
  ...headerProps
}: ScreenLayoutProps) {
  const { sizes, spacing } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layoutSize = useLayoutSize();
  const isPhone = layoutSize === 'phone';
  // At desktop width, which a tablet reaches in landscape, the tab bar is a rail at the side.
  const isAboveTabBar = hasTabBar && layoutSize !== 'desktop';
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const banner = use(ScreenBannerContext);
  const isFocused = use(ScreenFocusContext);

  const headerAction = use(HeaderActionContext);
  const action = audience === 'patient' || isPanel ? null : headerAction;
  const controls = (trailing || action) && (
    <>
      {trailing}
      {action}
    </>
  );

  const isPinned = useHasRoomForPinning() || !scrollable;
  // On a phone in landscape, the urgent button would otherwise be scrolled out of sight.
  const hasSideFooter =
    Boolean(footer) &&
    !isPinned &&
    audience === 'patient' &&
    width / fontScale >= MIN_WIDTH_FOR_SIDE_FOOTER;
  const hasHeader = Boolean(headerProps.title ?? headerProps.onBack ?? controls);
  const gutter = { paddingHorizontal: isPhone ? spacing.xl : spacing.xxxl };
  const column = [styles.column, { maxWidth: sizes.contentWidth[maxWidth] }];
  const content = [column, padded && gutter, styles.content, !hasHeader && styles.topPadding];
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  const headerView = hasHeader && (
    <View style={[column, gutter, styles.header, !isPhone && styles.wideHeader]}>
      <ScreenHeader {...headerProps} audience={audience} trailing={controls} />
      {!isPanel && isFocused && banner}
    </View>
  );
  const footerView = footer && (
    <View style={[column, gutter, styles.footer, hasSideFooter && styles.sideFooter]}>
      {footer}
    </View>
  );

  return (
    // Android draws edge to edge, where the window no longer resizes for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      <View style={[styles.fill, safeArea, hasSideFooter && styles.row]}>
        {isPinned && headerView}
        {scrollable ? (
          <DividedScrollView
            hasHeader={isPinned && hasHeader}
            hasFooter={isPinned && Boolean(footer)}
            contentContainerStyle={styles.grow}
          >
            {!isPinned && headerView}
            <View style={[content, styles.grow, styles.bottomPadding, contentStyle]}>
              {children}
            </View>
            {!isPinned && !hasSideFooter && footerView}
          </DividedScrollView>
        ) : (
          <View style={[content, styles.fill, contentStyle]}>{children}</View>
        )}
        {(isPinned || hasSideFooter) && footerView}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  column: { width: '100%', alignSelf: 'center' },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  wideHeader: { paddingTop: spacing.xxl, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  topPadding: { paddingTop: spacing.lg },
  grow: { flexGrow: 1 },
  bottomPadding: { paddingBottom: spacing.lg },
  footer: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  sideFooter: { width: '42%', paddingStart: 0 },
}));
