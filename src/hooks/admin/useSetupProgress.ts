import type { Room } from '../../../domain/model/hospital';
import { buildFirstAcceptanceQuery } from '../../services/activityLog/logEntries';
import { buildFirstActiveRoomQuery } from '../../services/admin/rooms';
import { buildInviteQuery } from '../../services/staff/invites';
import { buildActiveStaffQuery } from '../../services/staff/staff';
import { useLiveQuery } from '../useLiveData';
import { useStaffSession } from '../useSession';

export const SETUP_STEPS = [
  'hospital',
  'departments',
  'rooms',
  'print',
  'invite',
  'testCall',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

type SetupProgress =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'ready'; isDone: Record<SetupStep, boolean>; testRoom: Room | undefined };

/** Progress derives from the hospital's data, so it is the same for every administrator. */
export function useSetupProgress(): SetupProgress {
  const { hospital, departments } = useStaffSession();
  // Each query reads only enough documents to tell whether its step is done.
  const rooms = useLiveQuery(buildFirstActiveRoomQuery(hospital.id));
  const staff = useLiveQuery(buildActiveStaffQuery(hospital.id, 2));
  const invites = useLiveQuery(buildInviteQuery(hospital.id, 1));
  const acceptedCalls = useLiveQuery(buildFirstAcceptanceQuery(hospital.id));

  const failures = [rooms, staff, invites, acceptedCalls].filter(
    ({ status }) => status === 'error',
  );
  if (failures.length > 0) {
    return { status: 'error', retry: () => failures.forEach((failure) => failure.retry()) };
  }
  if (!rooms.data || !staff.data || !invites.data || !acceptedCalls.data) {
    return { status: 'loading' };
  }
  return {
    status: 'ready',
    testRoom: rooms.data[0],
    isDone: {
      hospital: true,
      departments: departments.length > 0,
      rooms: rooms.data.length > 0,
      print: hospital.sheetsPrintedAt !== null,
      invite: staff.data.length > 1 || invites.data.length > 0,
      testCall: acceptedCalls.data.length > 0,
    },
  };
}
