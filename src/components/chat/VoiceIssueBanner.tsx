import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { VoiceIssue } from '../../hooks/chat/voiceIssue';
import { Banner } from '../common/Banner';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';

export function VoiceIssueBanner({ issue, size }: { issue: VoiceIssue; size: 'medium' | 'large' }) {
  const { t } = useTranslation();
  const settingsAction = {
    label: t('chat.voice.openSettings'),
    onPress: () => runWithErrorToast(() => Linking.openSettings()),
  };
  return (
    <Banner
      tone="warning"
      size={size}
      icon={MicOff}
      message={t(`chat.voiceIssues.${issue}`)}
      action={issue === 'microphone_denied' ? settingsAction : undefined}
    />
  );
}
