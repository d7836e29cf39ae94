import Building from 'lucide-react-native/icons/building';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import Power from 'lucide-react-native/icons/power';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BREAK_MINUTES } from '../../../domain/requests/careTeams';
import { useAlertReadiness } from '../../hooks/useAlertReadiness';
import { useIsOnBreak } from '../../hooks/useIsOnBreak';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import type { OwnShift } from '../../hooks/useOwnShift';
import { useStaffSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { endBreak, startBreak } from '../../services/careTeams/careTeams';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { createThemedStyles, useIsStackedLayout } from '../../theme';
import { ActionMenu, type MenuAction } from '../common/ActionMenu';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OptionalPressable } from '../common/OptionalPressable';
import { Pill } from '../common/Pill';
import { useAnnouncement } from '../common/useAnnouncement';
import { OwnShiftSheet } from './OwnShiftSheet';

const STATUS_STYLES = {
  working: { tone: 'success', icon: CircleCheck },
  onBreak: { tone: 'warning', icon: Coffee },
  connecting: { tone: 'neutral', icon: CircleDashed },
  problem: { tone: 'emergency', icon: TriangleAlert },
  off: { tone: 'neutral', icon: Moon },
} as const;

/** The pill is pinned above the calls, which need the room in large text. */
const MAX_PILL_SCALE = 1.4;

/** `working` needs every readiness check to pass and the list of calls to be live. */
function useShiftStatus(): keyof typeof STATUS_STYLES {
  const { staff } = useStaffSession();
  const readiness = useAlertReadiness().status;
  const callStatus = useOpenCalls().status;
  const isBreakRunning = useIsOnBreak();
  if (!staff.onShift) return 'off';
  if (readiness === 'problem' || callStatus === 'error') return 'problem';
  if (isBreakRunning) return 'onBreak';
  return callStatus === 'live' ? readiness : 'connecting';
}

function ShiftMenu({ shift, onClose }: { shift: OwnShift; onClose: () => void }) {
  const { t } = useTranslation();
  const { staff } = useStaffSession();
  const breakActions: MenuAction[] = useIsOnBreak()
    ? [
        {
          icon: CircleCheck,
          tone: 'success',
          label: t('shiftStatus.endBreak'),
          onPress: () => runWithErrorToast(endBreak),
        },
      ]
    : BREAK_MINUTES.map((minutes) => ({
        icon: Coffee,
        tone: 'warning',
        label: t('shiftStatus.startBreak', { minutes }),
        onPress: () => runWithErrorToast(() => startBreak({ minutes })),
      }));
  return (
    <ActionMenu
      title={t('profile.shift')}
      onClose={onClose}
      actions={[
        ...breakActions,
        staff.departmentIds.length > 1 && {
          icon: Building,
          label: t('shiftStatus.changeDepartments'),
          onPress: () => shift.setOpenSheet('departments'),
        },
        {
          icon: Moon,
          tone: 'neutral',
          label: t('profile.endShiftConfirm'),
          onPress: () => shift.setOnShift(false),
        },
      ]}
    >
      <AppText variant="secondary" tone="muted">
        {t('shiftStatus.breakHint')}
      </AppText>
    </ActionMenu>
  );
}

/** During a shift it opens a menu with the breaks and the end of the shift. Shows `shift`'s sheet. */
export function ShiftStatusPill({ shift }: { shift: OwnShift }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { staff, hospital } = useStaffSession();
  const status = useShiftStatus();
  const { tone, icon } = STATUS_STYLES[status];
  const isStacked = useIsStackedLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const time =
    staff.breakEndsAt && formatDate(staff.breakEndsAt, 'time', language, hospital.timeZone);
  const label = t(`shiftStatus.${status}`, { time });
  const liveRegionProps = useAnnouncement(label);
  return (
    <>
      <View style={styles.status} {...liveRegionProps}>
        <OptionalPressable
          onPress={shift.isOnShift ? () => setIsMenuOpen(true) : undefined}
          style={styles.touchTarget}
        >
          <Pill
            size="large"
            tone={tone}
            icon={isStacked ? undefined : icon}
            label={label}
            maxFontSizeMultiplier={MAX_PILL_SCALE}
            trailingIcon={shift.isOnShift ? ChevronDown : undefined}
          />
        </OptionalPressable>
      </View>
      {isMenuOpen && <ShiftMenu shift={shift} onClose={() => setIsMenuOpen(false)} />}
      <OwnShiftSheet shift={shift} />
    </>
  );
}

/** Empty during a shift. */
export function GoOnShiftButton({ shift }: { shift: OwnShift }) {
  const { t } = useTranslation();
  // The banner of a problem has the filled button then.
  const hasProblem = useAlertReadiness().status === 'problem';
  if (shift.isOnShift) return null;
  return (
    <Button
      variant={hasProblem ? 'successTint' : 'success'}
      size="large"
      icon={Power}
      label={t('shiftStatus.goOnShift')}
      onPress={() => shift.setOnShift(true)}
    />
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  status: { flexShrink: 1 },
  touchTarget: { paddingVertical: spacing.xs, borderRadius: radii.xl },
}));
