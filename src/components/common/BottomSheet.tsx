import X from 'lucide-react-native/icons/x';
import { use, useId, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { HeaderActionContext } from '../../context/HeaderActionContext';
import { ScreenBannerContext } from '../../context/ScreenBannerContext';
import { ScreenFocusContext } from '../../context/ScreenFocusContext';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import {
  createThemedStyles,
  useAppTheme,
  useHasRoomForPinning,
  useLayoutSize,
  useReducedMotion,
} from '../../theme';
import { confirmationStore } from '../../services/feedback/confirmation';
import { confirmDiscard } from '../../services/feedback/confirmDiscard';
import { AppModal } from './AppModal';
import { ConfirmationHost } from './ConfirmationHost';
import { DividedScrollView } from './DividedScrollView';
import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';
import { ToastHost } from './ToastHost';
import { useSheetClosing } from './useSheetClosing';
import { useTapGuard } from './useTapGuard';

interface BottomSheetProps {
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks before closing, so that typed text is not lost. */
  hasUnsavedChanges?: boolean;
  /** Actions pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself; the sheet then is full height. */
  scrollable?: boolean;
  /** Replaces the Modal, for a sheet that must open above another one on iOS. */
  Overlay?: ComponentType<{ accessibilityLabel: string; children: ReactNode }>;
  children: ReactNode;
}

/** A sheet at the bottom of a phone, and a centered dialog on wider screens. */
export function BottomSheet({
  visible = true,
  title,
  subtitle,
  onClose,
  hasUnsavedChanges = false,
  footer,
  scrollable = true,
  Overlay,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const { spacing } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isPhone = useLayoutSize() === 'phone';
  const isMotionReduced = useReducedMotion();
  const isScreenFocused = use(ScreenFocusContext);
  const headerAction = use(HeaderActionContext);
  const banner = use(ScreenBannerContext);
  const isBannerPinned = useHasRoomForPinning() || !scrollable;
  const hostId = useId();
  const isCoveredByModal = useStore(
    confirmationStore,
    ({ request, hostIds }) => request !== null || hostIds.at(-1) !== hostId,
  );
  useUnloadWarning(visible && hasUnsavedChanges);

  // The second tap of a double tap on the opening button lands on the backdrop.
  const backdropGuardStyle = useTapGuard(String(visible));
  useSheetClosing(() => visible && onClose());

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }
  const handleClose = () => void requestClose();

  // A Modal is drawn above the whole navigator, and would cover a screen that an alert opens.
  if (!visible || !isScreenFocused) return null;

  const content = (
    <>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={[
            styles.frame,
            !isPhone && styles.centeredFrame,
            { paddingTop: insets.top + spacing.xxl },
          ]}
        >
          <View
            aria-hidden
            testID="sheet-backdrop"
            style={[StyleSheet.absoluteFill, backdropGuardStyle]}
            onStartShouldSetResponder={() => true}
            onResponderRelease={handleClose}
          />
          <View
            onAccessibilityEscape={handleClose}
            style={[
              styles.sheet,
              !scrollable && styles.fill,
              isPhone ? { paddingBottom: insets.bottom } : styles.dialog,
            ]}
          >
            <View style={styles.header}>
              <ScreenHeader
                title={title}
                subtitle={subtitle}
                titleSize="small"
                trailing={
                  <>
                    {headerAction}
                    <IconButton
                      icon={X}
                      accessibilityLabel={t('common.close')}
                      onPress={handleClose}
                    />
                  </>
                }
              />
              {isBannerPinned && banner}
            </View>
            {scrollable ? (
              <DividedScrollView
                hasHeader
                hasFooter={Boolean(footer)}
                contentContainerStyle={styles.content}
              >
                {!isBannerPinned && banner}
                {children}
              </DividedScrollView>
            ) : (
              <View style={[styles.content, styles.fill]}>{children}</View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
      <ConfirmationHost id={hostId} />
      <ToastHost isInModal />
    </>
  );

  if (Overlay) return <Overlay accessibilityLabel={title}>{content}</Overlay>;
  return (
    <AppModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // react-native-web gives a Modal the focus and the dialog role when its animation ends, and
      // would take them from a confirmation or an alert that opened meanwhile.
      animationType={isMotionReduced || Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      // react-native-web leaves a covered Modal readable, with aria-modal but without its role.
      aria-hidden={Platform.OS === 'web' && isCoveredByModal}
      onRequestClose={handleClose}
    >
      {content}
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredFrame: { justifyContent: 'center', padding: spacing.xxl },
  fill: { flex: 1 },
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    borderTopStartRadius: radii.xl,
    borderTopEndRadius: radii.xl,
    backgroundColor: colors.background,
    boxShadow: shadows.raised,
  },
  dialog: {
    maxWidth: sizes.contentWidth.narrow,
    borderRadius: radii.xl,
    borderWidth: sizes.border,
  },
  header: { padding: spacing.xl, paddingBottom: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xs },
  footer: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.sm },
}));
