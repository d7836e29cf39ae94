import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Call } from '../../../domain/model/call';
import { useUnreadMessageCount } from '../../hooks/chat/useUnreadMessageCount';
import { Button } from '../common/Button';

interface ChatButtonProps {
  /** Null until the call's first snapshot. */
  call: Call | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ChatButton({ call, onPress, style }: ChatButtonProps) {
  const { t } = useTranslation();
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
