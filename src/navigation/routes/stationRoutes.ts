import { AdminDevicesScreen } from '../../screens/station/AdminDevicesScreen';
import { SetPinScreen } from '../../screens/station/SetPinScreen';
import { SharedPostSetupScreen } from '../../screens/station/SharedPostSetupScreen';
import { StationScreen } from '../../screens/station/StationScreen';
import type { ScreenTable } from '../screenTable';

export interface StationRoutes {
  Station: undefined;
  SetPin: undefined;
  SharedPostSetup: undefined;
  AdminDevices: undefined;
}

export const stationScreens: ScreenTable<StationRoutes> = {
  Station: { component: StationScreen, path: 'station', audiences: ['staff', 'sharedPost'] },
  SetPin: { component: SetPinScreen, path: 'pin', audiences: ['staff'] },
  SharedPostSetup: { component: SharedPostSetupScreen, path: 'shared-post', audiences: ['staff'] },
  AdminDevices: { component: AdminDevicesScreen, path: 'admin/devices', audiences: ['admin'] },
};
