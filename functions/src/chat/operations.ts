import { chatSchemas, type ChatResults } from '../../../domain/requests/chat';
import { defineOperations } from '../core/operations';

export const chatOperations = defineOperations<typeof chatSchemas, ChatResults>(chatSchemas, {});
