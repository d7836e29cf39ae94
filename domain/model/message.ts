/** The part of a call that chat maintains. */
export interface CallChatFields {
  voiceFileId: string | null;
}

export const INITIAL_CHAT_FIELDS: CallChatFields = { voiceFileId: null };
