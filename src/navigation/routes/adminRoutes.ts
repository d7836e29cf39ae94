import { AdminHomeScreen } from '../../screens/admin/AdminHomeScreen';
import { DepartmentsScreen } from '../../screens/admin/DepartmentsScreen';
import { QrSheetsScreen } from '../../screens/admin/QrSheetsScreen';
import { RoomImportScreen } from '../../screens/admin/RoomImportScreen';
import { RoomsScreen } from '../../screens/admin/RoomsScreen';
import type { ScreenTable } from '../screenTable';

export type AdminRoutes = {
  AdminHome: undefined;
  AdminDepartments: undefined;
  AdminRooms: { departmentId: string };
  AdminRoomImport: { departmentId?: string; source?: 'file' } | undefined;
  AdminQrSheets: { departmentId?: string; roomId?: string } | undefined;
};

export const adminScreens: ScreenTable<AdminRoutes> = {
  AdminHome: { component: AdminHomeScreen, path: 'admin', audiences: ['admin'] },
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
