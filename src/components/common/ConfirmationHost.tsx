import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { HeaderActionContext } from '../../context/HeaderActionContext';
import { ScreenBannerContext } from '../../context/ScreenBannerContext';
import { createThemedStyles } from '../../theme';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';
import { confirmationStore, registerConfirmationHost } from '../../services/feedback/confirmation';
import { IconCircle } from './IconCircle';

/** Shows the dialog of `requestConfirmation`. Mounted at the root and inside every Modal. */
export function ConfirmationHost({ id }: { id?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerAction = use(HeaderActionContext);
  const banner = use(ScreenBannerContext);
  const defaultId = useId();
  const hostId = id ?? defaultId;
  const request = useStore(confirmationStore, (state) =>
    state.hostIds.at(-1) === hostId ? state.request : null,
  );

  useEffect(() => registerConfirmationHost(hostId), [hostId]);
  useEffect(() => {
    if (request) Keyboard.dismiss();
  }, [request]);

  if (!request) return null;

  const declineRequest = () => request.settleRequest(false);
  const dialog = (
    <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.centered}>
        <View style={styles.dialog}>
          <View style={styles.summary}>
            <IconCircle
              icon={request.destructive ? TriangleAlert : CircleQuestionMark}
              tone={request.destructive ? 'emergency' : 'primary'}
            />
            <AppText role="heading" variant="heading" align="center">
              {request.title}
            </AppText>
            {request.message && (
              <AppText tone="muted" align="center">
                {request.message}
              </AppText>
            )}
          </View>
          {banner}
          <Button
            size="large"
            variant={request.destructive ? 'emergency' : 'primary'}
            label={request.confirmLabel}
            onPress={() => request.settleRequest(true)}
          />
          <Button
            size="large"
            variant="outline"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={declineRequest}
          />
          {headerAction && <View style={styles.headerAction}>{headerAction}</View>}
        </View>
      </ScrollView>
    </View>
  );

  // iOS drops a Modal that is presented while another one is opening or closing, and it has no
  // back button to intercept, so an overlay inside the topmost host is used there.
  if (Platform.OS === 'ios') {
    return (
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={declineRequest}
        style={StyleSheet.absoluteFill}
      >
        {dialog}
      </View>
    );
  }
  return (
    <AppModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={request.title}
      onRequestClose={declineRequest}
    >
      {dialog}
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.contentWidth.narrow - sizes.touchTarget * 2,
    gap: spacing.md,
    padding: spacing.xxl,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  headerAction: { position: 'absolute', top: spacing.xxl, end: spacing.xxl },
  summary: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
}));
