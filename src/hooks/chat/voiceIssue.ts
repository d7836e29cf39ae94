/** Why recording or dictation produced nothing. Each is a key under `chat.voiceIssues`. */
export type VoiceIssue =
  | 'microphone_denied'
  | 'recording_failed'
  | 'recording_too_short'
  | 'dictation_unavailable'
  | 'dictation_failed';
