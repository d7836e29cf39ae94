import { CallDetailScreen } from '../../screens/calls/CallDetailScreen';
import { MyCallsScreen } from '../../screens/calls/MyCallsScreen';
import { HelpScreen } from '../../screens/help/HelpScreen';
import type { ScreenTable } from '../screenTable';

export interface CallRoutes {
  Calls: undefined;
  Help: undefined;
  CallDetail: { callId: string };
}

export const callScreens: ScreenTable<CallRoutes> = {
  Calls: { component: MyCallsScreen, path: 'calls', audiences: ['staff'] },
  Help: { component: HelpScreen, path: 'help', audiences: ['staff'] },
  CallDetail: {
    component: CallDetailScreen,
    path: 'calls/:callId',
    audiences: ['staff', 'sharedPost'],
  },
};
