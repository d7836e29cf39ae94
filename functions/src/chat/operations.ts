import { chatSchemas, type ChatResults } from '../../../domain/requests/chat';
import { defineOperations } from '../core/operations';
import { sendMessage } from './sendMessage';
import { setPatientLanguage } from './setPatientLanguage';

export const chatOperations = defineOperations<typeof chatSchemas, ChatResults>(chatSchemas, {
  sendMessage,
  setPatientLanguage,
});
