import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_VOICE_DURATION_MS } from '../../domain/chat/limits';
import type { SenderKind, VoiceRecording } from '../../domain/model/message';
import { QuickReplies } from '../../src/components/chat/QuickReplies';
import { ReasonVoiceControls } from '../../src/components/chat/ReasonVoiceControls';
import { StoppedRecordingPrompt } from '../../src/components/chat/StoppedRecordingPrompt';
import { VoiceComposer } from '../../src/components/chat/VoiceComposer';
import { ScreenLayout } from '../../src/components/common/ScreenLayout';
import { TextField } from '../../src/components/common/TextField';
import type { VoiceInput } from '../../src/hooks/chat/useVoiceInput';
import type { RecordingMode } from '../../src/hooks/chat/useVoiceRecorder';
import type { VoiceIssue } from '../../src/hooks/chat/voiceIssue';
import { ScanCodeView } from '../../src/screens/patient/ScanCodeView';
import { SAMPLE_LEVELS } from '../support/chat/messages';
import { LockScreenPreview, ReadinessPreview } from './alertPreviews';

const ROOM_LABEL = 'Room 204 · Bed B';
const RECORDING: VoiceRecording = { uri: 'sample.m4a', durationMs: 6000, levels: SAMPLE_LEVELS };

const noop = () => undefined;

interface VoiceState {
  mode?: RecordingMode;
  isListening?: boolean;
  issue?: VoiceIssue;
}

/** Stands in for the microphone, fixed in one state. */
function buildVoiceInput({ mode, isListening = false, issue }: VoiceState): VoiceInput {
  return {
    recorder: {
      mode: mode ?? null,
      progress: RECORDING,
      isHeld: () => mode === 'held',
      startRecording: noop,
      lockRecording: noop,
      finishRecording: noop,
      cancelRecording: noop,
    },
    dictation: { isListening, startDictation: noop, stopDictation: noop },
    issue: issue ?? null,
    clearIssue: noop,
  };
}

function ChatFrame({ senderKind, children }: { senderKind: SenderKind; children: ReactNode }) {
  return (
    <ScreenLayout
      audience={senderKind}
      maxWidth={senderKind === 'patient' ? 'narrow' : 'medium'}
      title={ROOM_LABEL}
      onBack={noop}
      footer={children}
    >
      {null}
    </ScreenLayout>
  );
}

function ComposerPreview({ senderKind, ...voiceState }: VoiceState & { senderKind: SenderKind }) {
  return (
    <ChatFrame senderKind={senderKind}>
      <VoiceComposer
        senderKind={senderKind}
        text=""
        onChangeText={noop}
        onSendText={noop}
        quickReplies={<QuickReplies senderKind={senderKind} onSelect={noop} />}
        voiceInput={buildVoiceInput(voiceState)}
      />
    </ChatFrame>
  );
}

function ReasonPreview({ recording, ...voiceState }: VoiceState & { recording?: VoiceRecording }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      audience="patient"
      maxWidth="narrow"
      title={t('patient.reason.title')}
      subtitle={ROOM_LABEL}
      onBack={noop}
    >
      <TextField
        multiline
        audience="patient"
        label={t('patient.reason.message')}
        hint={t('patient.reason.messageHint')}
      />
      <ReasonVoiceControls
        voiceInput={buildVoiceInput(voiceState)}
        recording={recording ?? null}
        onDiscard={noop}
      />
    </ScreenLayout>
  );
}

function ScannerPreview(props: Partial<ComponentProps<typeof ScanCodeView>>) {
  return (
    <ScanCodeView
      permission={{ granted: true, canAskAgain: true }}
      scanError={null}
      renderCamera={() => null}
      onRequestPermission={noop}
      onEnterCode={noop}
      onBack={noop}
      {...props}
    />
  );
}

export const PREVIEWS = {
  'composer-idle': <ComposerPreview senderKind="patient" />,
  'composer-recording': <ComposerPreview senderKind="staff" mode="held" />,
  'composer-locked': <ComposerPreview senderKind="staff" mode="locked" />,
  'composer-dictating': <ComposerPreview senderKind="staff" isListening />,
  'composer-denied': <ComposerPreview senderKind="patient" issue="microphone_denied" />,
  'composer-time-limit': (
    <ChatFrame senderKind="patient">
      <StoppedRecordingPrompt
        senderKind="patient"
        recording={{ ...RECORDING, durationMs: MAX_VOICE_DURATION_MS }}
        onDiscard={noop}
        onSend={noop}
      />
    </ChatFrame>
  ),
  'reason-idle': <ReasonPreview />,
  'reason-recording': <ReasonPreview mode="locked" />,
  'reason-recorded': <ReasonPreview recording={RECORDING} />,
  'lock-screen-emergency': <LockScreenPreview isBusy={false} />,
  'lock-screen-busy': <LockScreenPreview isBusy />,
  'readiness-volume': <ReadinessPreview isVolumeLow />,
  'readiness-background': <ReadinessPreview isBackgroundRunning={false} />,
  'readiness-optional': <ReadinessPreview hasOptionalPermissions={false} />,
  scanner: <ScannerPreview />,
  'scanner-unknown-code': <ScannerPreview scanError="unknownCode" />,
  'scanner-denied': <ScannerPreview permission={{ granted: false, canAskAgain: false }} />,
};

export type PreviewName = keyof typeof PREVIEWS;
