import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RingingAlert } from '../../../domain/alerts/ringingAlerts';
import { useIncomingAlerts } from '../../hooks/useIncomingAlerts';
import { getAlertTitle } from '../../services/alerts/alertText';
import { createThemedStyles, useAppTheme, useFontScale } from '../../theme';
import { ConfirmationHost } from '../common/ConfirmationHost';
import { GradientSurface } from '../common/GradientSurface';
import { IconButton } from '../common/IconButton';
import { ToastHost } from '../common/ToastHost';
import { HelpButton } from '../help/HelpButton';
import { HelpRequestSummary } from '../help/HelpRequestSummary';
import { AlertButtons } from './AlertButtons';
import { getAlertIcon } from './alertIcons';
import { AlertOverlay } from './AlertOverlay';
import { AlertSummary } from './AlertSummary';
import { OtherAlerts } from './OtherAlerts';
import { PulsingIcon } from './PulsingIcon';
import { SoundBlockedBanner } from './SoundBlockedBanner';

/** The pulsing icon's diameter, as a fraction of the window's height. Larger text shrinks it. */
const ICON_HEIGHT_RATIOS = { call: 0.25, helpRequest: 0.16 };
const MAX_ICON_DIAMETER = 220;
/** With other alerts to list, the icon moves between the two buttons at the top. */
const TOP_BAR_ICON_DIAMETER = 88;

export function IncomingAlert({ mostUrgentAlert }: { mostUrgentAlert: RingingAlert }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const { alerts, canCollapse, setExpanded, accept, decline } = useIncomingAlerts();
  const [selection, setSelection] = useState<{ requestId: string; knownAlerts: RingingAlert[] }>();

  // The keyboard would cover the buttons. The field beneath keeps its text.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => () => setExpanded(false), [setExpanded]);

  // A selection lapses when the most urgent alert is new or has become more urgent since.
  const isSelectionCurrent = selection?.knownAlerts.some(
    ({ requestId, sound }) =>
      requestId === mostUrgentAlert.requestId && sound === mostUrgentAlert.sound,
  );
  const selectedId = isSelectionCurrent ? selection?.requestId : null;
  const alert = alerts.find(({ requestId }) => requestId === selectedId) ?? mostUrgentAlert;
  const otherAlerts = alerts.filter(({ requestId }) => requestId !== alert.requestId);
  const hasOthers = otherAlerts.length > 0;
  const iconHeightRatio = ICON_HEIGHT_RATIOS[alert.helpRequest ? 'helpRequest' : 'call'];
  const tone = alert.sound === 'emergency' ? 'emergency' : 'primary';
  const iconProps = { icon: getAlertIcon(alert), color: colors[tone].fill };
  const safeArea = { paddingTop: insets.top, paddingBottom: insets.bottom };

  return (
    <AlertOverlay accessibilityLabel={getAlertTitle(t, alert)}>
      <StatusBar style="light" />
      {/* Takes the initial focus, so that a key pressed while typing cannot land on a button. */}
      <GradientSurface
        tabIndex={-1}
        gradient={tone}
        style={[styles.screen, safeArea]}
        testID="incoming-alert"
      >
        <View style={styles.topBar}>
          <View style={styles.corner}>
            {canCollapse && (
              <IconButton
                icon={ChevronDown}
                variant="onGradientSecondary"
                accessibilityLabel={t('common.back')}
                onPress={() => setExpanded(false)}
              />
            )}
          </View>
          {hasOthers && <PulsingIcon {...iconProps} diameter={TOP_BAR_ICON_DIAMETER} />}
          <HelpButton onGradient />
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {!hasOthers && (
            <PulsingIcon
              {...iconProps}
              diameter={Math.min(MAX_ICON_DIAMETER, (height * iconHeightRatio) / fontScale)}
            />
          )}
          {alert.helpRequest ? (
            <HelpRequestSummary request={alert.helpRequest} />
          ) : (
            <AlertSummary alert={alert} />
          )}
          {hasOthers && (
            <OtherAlerts
              alerts={otherAlerts}
              onSelect={({ requestId }) => setSelection({ requestId, knownAlerts: alerts })}
            />
          )}
        </ScrollView>
        <View style={styles.footer}>
          <SoundBlockedBanner variant="onGradientSecondary" />
          <AlertButtons key={alert.requestId} alert={alert} onAccept={accept} onDecline={decline} />
        </View>
      </GradientSurface>
      <ConfirmationHost />
      <ToastHost isInModal position="top" />
    </AlertOverlay>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => {
  const column = {
    width: '100%',
    maxWidth: sizes.contentWidth.narrow,
    alignSelf: 'center',
    padding: spacing.xl,
  } as const;
  return {
    screen: { flex: 1 },
    topBar: {
      ...column,
      flexDirection: 'row',
      alignItems: 'flex-start',
      justifyContent: 'space-between',
      paddingTop: spacing.lg,
      paddingBottom: 0,
    },
    corner: { width: sizes.touchTarget },
    content: {
      ...column,
      flexGrow: 1,
      paddingTop: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
    },
    footer: { ...column, paddingTop: spacing.sm, gap: spacing.md },
  };
});
