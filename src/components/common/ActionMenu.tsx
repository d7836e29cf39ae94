import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';
import type { Tone } from '../../theme';
import { AlertOverlay } from '../alerts/AlertOverlay';
import { BottomSheet } from './BottomSheet';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { usePressProgress } from './usePressProgress';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  /** `emergency` marks a destructive action. */
  tone?: Tone;
  disabled?: boolean;
  /** The menu closes afterwards. While a returned promise is pending, the row shows progress. */
  onPress: () => unknown;
}

interface ActionMenuProps {
  title: string;
  subtitle?: string;
  /** A false entry is left out, so that a condition can precede an action. */
  actions: (MenuAction | false)[];
  /** Shown above the actions. */
  children?: ReactNode;
}

function ActionRow({ action, onDone }: { action: MenuAction; onDone: () => void }) {
  const { isPending, handlePress } = usePressProgress(() => {
    const result = action.onPress();
    return result instanceof Promise ? result.finally(onDone) : onDone();
  });
  return (
    <ListRow
      icon={action.icon}
      tone={action.tone}
      title={action.label}
      subtitle={action.description}
      disabled={action.disabled}
      showChevron={false}
      trailing={isPending && <ActivityIndicator aria-hidden />}
      onPress={handlePress}
    />
  );
}

/** A sheet of secondary actions. Use `ActionMenuButton` unless another control opens it. */
export function ActionMenu({
  actions,
  children,
  ...sheetProps
}: ActionMenuProps & { onClose: () => void }) {
  return (
    // An action can open a sheet, and iOS drops a Modal that opens while another one is closing.
    <BottomSheet {...sheetProps} Overlay={Platform.OS === 'ios' ? AlertOverlay : undefined}>
      {children}
      <ListSection>
        {actions.map(
          (action) =>
            action && <ActionRow key={action.label} action={action} onDone={sheetProps.onClose} />,
        )}
      </ListSection>
    </BottomSheet>
  );
}

/** The overflow button with its menu. Empty when there is no action. */
export function ActionMenuButton({
  accessibilityLabel,
  ...menuProps
}: ActionMenuProps & { accessibilityLabel?: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!menuProps.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={accessibilityLabel ?? t('actionMenu.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionMenu {...menuProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
