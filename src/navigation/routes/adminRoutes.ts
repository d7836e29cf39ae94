import { AdminHomeScreen } from '../../screens/admin/AdminHomeScreen';
import { ChainsScreen } from '../../screens/admin/ChainsScreen';
import { DepartmentsScreen } from '../../screens/admin/DepartmentsScreen';
import { HospitalSettingsScreen } from '../../screens/admin/HospitalSettingsScreen';
import { QrSheetsScreen } from '../../screens/admin/QrSheetsScreen';
import { RoomImportScreen } from '../../screens/admin/RoomImportScreen';
import { RoomsScreen } from '../../screens/admin/RoomsScreen';
import { ShiftsScreen } from '../../screens/admin/ShiftsScreen';
import type { ScreenTable } from '../screenTable';

export type AdminRoutes = {
  AdminHome: undefined;
  AdminHospital: undefined;
  AdminShifts: undefined;
  AdminChains: undefined;
  AdminDepartments: undefined;
  AdminRooms: { departmentId: string };
  AdminRoomImport: { departmentId?: string; source?: 'file' } | undefined;
  AdminQrSheets: { departmentId?: string; roomId?: string } | undefined;
};

export const adminScreens: ScreenTable<AdminRoutes> = {
  AdminHome: { component: AdminHomeScreen, path: 'admin', audiences: ['admin'] },
  AdminHospital: {
    component: HospitalSettingsScreen,
    path: 'admin/hospital',
    audiences: ['admin'],
  },
  AdminShifts: { component: ShiftsScreen, path: 'admin/shifts', audiences: ['admin'] },
  AdminChains: { component: ChainsScreen, path: 'admin/chains', audiences: ['admin'] },
  AdminDepartments: {
    component: DepartmentsScreen,
    path: 'admin/departments',
    audiences: ['admin'],
  },
  AdminRooms: {
    component: RoomsScreen,
    path: 'admin/departments/:departmentId',
    audiences: ['admin'],
  },
  AdminRoomImport: { component: RoomImportScreen, path: 'admin/import', audiences: ['admin'] },
  AdminQrSheets: { component: QrSheetsScreen, path: 'admin/sheets', audiences: ['admin'] },
};
