import type { StyleProp, ViewStyle } from 'react-native';
import type { Call } from '../../../domain/model/call';
import { useUnreadMessageCount } from '../../hooks/chat/useUnreadMessageCount';
import { useCoreTranslation } from '../../i18n/useCoreTranslation';
import { Button } from '../common/Button';
import { MessageSquareText } from '../common/coreIcons';

interface ChatButtonProps {
  /** Null until the call's first snapshot. */
  call: Call | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ChatButton({ call, onPress, style }: ChatButtonProps) {
  const { t } = useCoreTranslation();
  const unreadCount = useUnreadMessageCount(call, 'patient');
  return (
    <Button
      size="large"
      variant="primaryTint"
      icon={MessageSquareText}
      label={t('call.action.chat')}
      accessibilityLabel={
        unreadCount > 0 ? t('patient.status.unreadChat', { unreadCount }) : undefined
      }
      badgeCount={unreadCount}
      onPress={onPress}
      style={style}
    />
  );
}
