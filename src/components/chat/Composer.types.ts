import type { ReactNode } from 'react';

import type { SenderKind, VoiceRecording } from '../../../domain/model/message';

export interface ComposerProps {
  senderKind: SenderKind;
  text: string;
  onChangeText: (text: string) => void;
  onSendText: () => void;
  /** Never called on the web, which sends text only. */
  onSendRecording: (recording: VoiceRecording) => void;
  /** Shown above the text box. */
  quickReplies: ReactNode;
}
