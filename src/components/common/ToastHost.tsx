import { useEffect, useId } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { createThemedStyles, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { TONE_ICONS } from './Banner';
import { IconCircle } from './IconCircle';
import { PressableSurface } from './PressableSurface';
import { dismissToast, registerModalToastHost, toastStore } from '../../services/feedback/toast';

function ToastCard({ text1, props, isVisible }: ToastConfigParams<{ tone: Tone }>) {
  const { colors } = useAppTheme();
  const styles = useStyles();
  // The library parks a hidden toast off screen, where screen readers would still find it.
  if (!isVisible) return null;
  return (
    <PressableSurface role="alert" tabIndex={-1} onPress={dismissToast} style={styles.toast}>
      <IconCircle icon={TONE_ICONS[props.tone]} tone={props.tone} size="xs" />
      <AppText variant="label" color={colors.neutral.onFill} style={styles.message}>
        {text1}
      </AppText>
    </PressableSurface>
  );
}

const TOAST_CONFIG: ToastConfig = { card: (params) => <ToastCard {...params} /> };

/** In dp. Clears a tab bar, or a footer with one button. */
const BOTTOM_OFFSET = 88;

interface ToastHostProps {
  /** `top` leaves a button in each corner uncovered. Pass it only where there is no title. */
  position?: 'top' | 'bottom';
  isInModal?: boolean;
}

function ToastLayer({ position }: Required<Pick<ToastHostProps, 'position'>>) {
  const { spacing } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { marginTop: insets.top, marginBottom: insets.bottom };
  const request = useStore(toastStore, (state) => state.request);

  useEffect(() => {
    const visibilityTime = request ? request.expiresAtMs - Date.now() : 0;
    if (!request || visibilityTime <= 0) return;
    const props = { tone: request.tone };
    Toast.show({ type: 'card', text1: request.message, props, visibilityTime });
    return () => Toast.hide();
  }, [request]);

  return (
    // The library's own keyboard avoidance works on iOS only.
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {/* The library reads its offsets once for each toast, so they cannot follow a rotation. */}
      <View style={[styles.fill, safeArea, position === 'top' && styles.betweenCorners]}>
        <Toast
          config={TOAST_CONFIG}
          position={position}
          topOffset={spacing.lg}
          bottomOffset={BOTTOM_OFFSET}
          avoidKeyboard={false}
          swipeable={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

/**
 * Shows the toasts of `showToast`. Mounted at the root and inside every Modal. The library draws in
 * the instance that rendered last, which can be behind a Modal, so only the topmost host has one.
 */
export function ToastHost({ position = 'bottom', isInModal = false }: ToastHostProps) {
  const hostId = useId();
  const topHostId = useStore(toastStore, (state) => state.modalHostIds.at(-1));
  useEffect(() => (isInModal ? registerModalToastHost(hostId) : undefined), [isInModal, hostId]);
  const isTopmost = isInModal ? topHostId === hostId : topHostId === undefined;
  return isTopmost ? <ToastLayer position={position} /> : null;
}

const useStyles = createThemedStyles(({ isDark, colors, spacing, radii, sizes, shadows }) => ({
  overlay: { pointerEvents: 'box-none' },
  fill: { flex: 1, pointerEvents: 'box-none' },
  betweenCorners: { marginHorizontal: spacing.lg + sizes.touchTarget },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '90%',
    maxWidth: sizes.contentWidth.narrow,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: isDark ? colors.border : colors.neutral.fill,
    boxShadow: shadows.raised,
  },
  message: { flex: 1 },
}));
