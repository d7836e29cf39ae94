import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { MAX_REASON_LENGTH } from '../../../domain/limits';
import { ReasonVoiceInput } from '../../components/chat/ReasonVoiceInput';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TextField } from '../../components/common/TextField';
import { EmergencyButton } from '../../components/patient/EmergencyButton';
import type { RoomViewProps } from './useRoomFlow';

/** Send also works with nothing written: a call without a reason is still a call. */
export function WrittenReasonView({ flow }: RoomViewProps) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      audience="patient"
      title={t('patient.reason.title')}
      subtitle={flow.state.room?.roomLabel}
      onBack={flow.goBack}
      footer={
        <>
          <Button
            size="large"
            icon={BellRing}
            label={t('patient.reason.send')}
            onPress={() => flow.sendWrittenReason('regular')}
          />
          <EmergencyButton onPress={() => flow.sendWrittenReason('emergency')} />
        </>
      }
    >
      <TextField
        multiline
        audience="patient"
        label={t('patient.reason.message')}
        hint={t('patient.reason.messageHint')}
        maxLength={MAX_REASON_LENGTH}
        value={flow.writtenReason.text}
        onChangeText={flow.writtenReason.onChangeText}
      />
      <ReasonVoiceInput {...flow.writtenReason} />
    </ScreenLayout>
  );
}
