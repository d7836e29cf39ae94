import { findRoleUsage } from '../../domain/accounts/roleUsage';
import { buildAllStaffQuery, buildInviteQuery } from '../services/accounts/staffAdministration';
import { getServerTime } from '../services/serverClock';
import { useChainSteps } from './admin/useAdminData';
import { useLiveQuery } from './useLiveData';
import { useStaffSession } from './useSession';

/** `getUsage` is null until staff, invites and chains have all arrived. */
export function useRoleUsage() {
  const { hospital } = useStaffSession();
  const staff = useLiveQuery(buildAllStaffQuery(hospital.id));
  const invites = useLiveQuery(buildInviteQuery(hospital.id));
  const chainSteps = useChainSteps();
  const documents =
    staff.data && invites.data && chainSteps.data
      ? { staff: staff.data, invites: invites.data, chainSteps: chainSteps.data }
      : null;

  return {
    getUsage: documents && ((roleId: string) => findRoleUsage(roleId, documents, getServerTime())),
    sources: [staff, invites, chainSteps],
  };
}
