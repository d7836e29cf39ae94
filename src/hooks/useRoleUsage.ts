import { findRoleUsage } from '../../domain/accounts/roleUsage';
import { getServerTime } from '../services/serverClock';
import { buildInviteQuery } from '../services/staff/invites';
import { buildListedStaffQuery } from '../services/staff/staff';
import { useChainSteps } from './admin/useAdminData';
import { useLiveQuery } from './useLiveData';
import { useStaffSession } from './useSession';

/** `getUsage` is null until staff, invites and chains have all arrived. */
export function useRoleUsage() {
  const { hospital, departments } = useStaffSession();
  const staff = useLiveQuery(buildListedStaffQuery(hospital.id));
  const invites = useLiveQuery(buildInviteQuery(hospital.id));
  const chainSteps = useChainSteps();
  const documents =
    staff.data && invites.data && chainSteps.data
      ? { staff: staff.data, invites: invites.data, chainSteps: chainSteps.data, departments }
      : null;

  return {
    getUsage: documents && ((roleId: string) => findRoleUsage(roleId, documents, getServerTime())),
    sources: [staff, invites, chainSteps],
  };
}
