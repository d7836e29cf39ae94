import { StatusBar } from 'expo-status-bar';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import { ScreenBannerContext } from '../../context/ScreenBannerContext';
import { ScreenFocusContext } from '../../context/ScreenFocusContext';
import { useHelpRequestActions } from '../../hooks/useHelpActions';
import { createThemedStyles, useAppTheme, useFontScale } from '../../theme';
import { PulsingIcon } from '../alerts/PulsingIcon';
import { Button } from '../common/Button';
import { GradientSurface } from '../common/GradientSurface';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { ConnectionBanner } from '../station/ConnectionBanner';
import { BedPickerSheet } from './BedPickerSheet';
import { HelpButton } from './HelpButton';
import { HELP_LEVEL_STYLES } from './helpLevels';
import { HelpRequestSummary } from './HelpRequestSummary';

/** The icon's diameter, as a fraction of the window's height. Larger text shrinks it. */
const ICON_HEIGHT_RATIO = 0.16;

export function HelpRequestView({ request, onBack }: { request: HelpRequest; onBack: () => void }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const iconDiameter = (useWindowDimensions().height * ICON_HEIGHT_RATIO) / useFontScale();
  const isFocused = use(ScreenFocusContext);
  const alertBanner = use(ScreenBannerContext);
  const [hasClosedRequest, setHasClosedRequest] = useState(false);
  const { answerAction, declineAction, endAction, canPickBed } = useHelpRequestActions(
    request,
    () => setHasClosedRequest(true),
  );
  const [isPickingBed, setIsPickingBed] = useState(false);
  const { level, status, roomLabel } = request;
  const tone = level === 'need_help' ? 'primary' : 'emergency';
  const filledVariant = level === 'need_help' ? 'onPrimaryGradient' : 'onGradient';
  const needsBed = canPickBed && roomLabel === null;

  // Only while focused, because going back would close a call that has opened meanwhile.
  const leaveScreen = useEffectEvent(onBack);
  useEffect(() => {
    if (hasClosedRequest && isFocused) leaveScreen();
  }, [hasClosedRequest, isFocused]);

  const secondaryProps = {
    size: 'large',
    variant: 'onGradientSecondary',
    style: styles.action,
  } as const;
  const openPicker = () => setIsPickingBed(true);

  return (
    <GradientSurface
      gradient={status === 'closed' ? 'neutral' : tone}
      testID="help-request"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          directional
          variant="onGradientSecondary"
          accessibilityLabel={t('common.back')}
          onPress={onBack}
        />
        <HelpButton onGradient />
      </View>
      <View style={styles.column}>{isFocused && alertBanner}</View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {status === 'open' ? (
          <PulsingIcon
            icon={HELP_LEVEL_STYLES[level].icon}
            color={colors[tone].fill}
            diameter={iconDiameter}
          />
        ) : (
          <Pill
            tone="onGradient"
            size="large"
            icon={BellOff}
            label={status === 'closed' ? t('errors.help_closed') : t('help.ringingEnded')}
            style={styles.status}
          />
        )}
        <HelpRequestSummary request={request} />
      </ScrollView>
      <View style={styles.footer}>
        <ConnectionBanner />
        {needsBed && (
          <Button
            size="hero"
            variant={filledVariant}
            icon={BedDouble}
            label={t('help.pickBed')}
            onPress={openPicker}
          />
        )}
        {answerAction && !needsBed && (
          <Button size="hero" variant={filledVariant} {...answerAction} />
        )}
        <View style={styles.actions}>
          {status === 'closed' && (
            <Button
              size="large"
              variant="onPrimaryGradient"
              label={t('common.close')}
              onPress={onBack}
              style={styles.action}
            />
          )}
          {declineAction && <Button {...secondaryProps} {...declineAction} />}
          {canPickBed && !needsBed && (
            <Button {...secondaryProps} label={t('help.changeBed')} onPress={openPicker} />
          )}
          {endAction && <Button {...secondaryProps} {...endAction} />}
        </View>
      </View>
      {isPickingBed && <BedPickerSheet request={request} onClose={() => setIsPickingBed(false)} />}
    </GradientSurface>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => {
  const column = {
    width: '100%',
    maxWidth: sizes.contentWidth.narrow,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  } as const;
  return {
    screen: { flex: 1 },
    column,
    header: {
      ...column,
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingTop: spacing.lg,
    },
    content: {
      ...column,
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      paddingVertical: spacing.sm,
    },
    status: { alignSelf: 'center' },
    footer: { ...column, gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    action: { flexGrow: 1, flexShrink: 1 },
  };
});
