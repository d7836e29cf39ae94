import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { MAX_REASON_LENGTH } from '../../../domain/limits';
import type { VoiceRecording } from '../../../domain/model/message';
import { ReasonVoiceInput } from '../../components/chat/ReasonVoiceInput';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TextField } from '../../components/common/TextField';
import { EmergencyButton } from '../../components/patient/EmergencyButton';

interface WrittenReasonViewProps {
  roomLabel?: string;
  text: string;
  onChangeText: (text: string) => void;
  recording: VoiceRecording | null;
  onChangeRecording: (recording: VoiceRecording | null) => void;
  /** Also called with nothing written: a call without a reason is still a call. */
  onSend: () => void;
  onEmergency: () => void;
  onBack: () => void;
}

export function WrittenReasonView({
  roomLabel,
  text,
  onChangeText,
  recording,
  onChangeRecording,
  onSend,
  onEmergency,
  onBack,
}: WrittenReasonViewProps) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      audience="patient"
      maxWidth="narrow"
      title={t('patient.reason.title')}
      subtitle={roomLabel}
      onBack={onBack}
      footer={
        <>
          <Button size="large" icon={BellRing} label={t('patient.reason.send')} onPress={onSend} />
          <EmergencyButton onPress={onEmergency} />
        </>
      }
    >
      <TextField
        multiline
        audience="patient"
        label={t('patient.reason.message')}
        hint={t('patient.reason.messageHint')}
        maxLength={MAX_REASON_LENGTH}
        value={text}
        onChangeText={onChangeText}
      />
      <ReasonVoiceInput
        text={text}
        onChangeText={onChangeText}
        recording={recording}
        onChangeRecording={onChangeRecording}
      />
    </ScreenLayout>
  );
}
