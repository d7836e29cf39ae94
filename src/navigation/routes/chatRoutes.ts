import { CallChatScreen } from '../../screens/chat/CallChatScreen';
import type { ScreenTable } from '../screenTable';

export type ChatRoutes = {
  CallChat: { callId: string };
};

export const chatScreens: ScreenTable<ChatRoutes> = {
  CallChat: {
    component: CallChatScreen,
    path: 'calls/:callId/chat',
    audiences: ['staff', 'sharedPost'],
  },
};
