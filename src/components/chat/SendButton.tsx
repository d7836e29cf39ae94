import SendHorizontal from 'lucide-react-native/icons/send-horizontal';

import { IconButton } from '../common/IconButton';

interface SendButtonProps {
  accessibilityLabel: string;
  disabled?: boolean;
  onPress: () => void;
}

export function SendButton(props: SendButtonProps) {
  return <IconButton icon={SendHorizontal} directional variant="primary" size="large" {...props} />;
}
