import { isEqual } from 'es-toolkit';
import type { Device } from '../../../domain/model/device';
import {
  isSignInRevoked,
  parseSignInClaims,
  type SignInClaims,
  type Staff,
} from '../../../domain/model/staff';
import { sortByLabel } from '../../../domain/text';
import { buildDepartmentQuery } from '../admin/departments';
import { buildHospitalRef } from '../admin/hospital';
import { buildDeviceRef } from '../device/devices';
import { getCurrentClaims } from '../firebase/auth';
import { subscribeToDocument, subscribeToQuery } from '../firebase/database';
import { toRequestError } from '../firebase/requestErrors';
import type { Observer, Unsubscribe } from '../firebase/types';
import { updateHealthInput } from '../health/healthStore';
import { buildRoleQuery } from '../staff/roles';
import { buildStaffRef } from '../staff/staff';
import type { HospitalData, MemberSession } from './sessionStore';

export interface MemberIdentity {
  uid: string;
  hospitalId: string;
  isSharedPost: boolean;
  signInVersion: number;
}

type OwnDocument = { status: 'staff'; staff: Staff } | { status: 'sharedPost'; device: Device };

/** Reports the session once all its documents have arrived, and null when access is revoked. */
export function subscribeToMember(
  { uid, hospitalId, isSharedPost, signInVersion }: MemberIdentity,
  observer: Observer<MemberSession | null>,
): Unsubscribe {
  const parts: Partial<HospitalData & { own: OwnDocument }> = {};
  const failingListeners = new Set<unknown>();
  let isStopped = false;

  function updateParts(changes: typeof parts) {
    const { own, hospital, departments, roles } = Object.assign(parts, changes);
    if (own && hospital && departments && roles)
      observer.onData({ ...own, hospital, departments, roles });
  }

  /** A heartbeat changes only `lastSeen`, which is no reason to render every screen again. */
  function updateDevice(device: Device) {
    const { own } = parts;
    const isHeartbeat =
      own?.status === 'sharedPost' &&
      isEqual(own.device, { ...device, lastSeen: own.device.lastSeen });
    if (!isHeartbeat) updateParts({ own: { status: 'sharedPost', device } });
  }

  function updateStaff(staff: Staff | null, claims: SignInClaims) {
    if (isStopped) return;
    if (staff?.status !== 'active' || isSignInRevoked(staff, claims)) observer.onData(null);
    else updateParts({ own: { status: 'staff', staff } });
  }

  /** After a password change, only the current token shows whether this device made it. */
  function checkStaff(staff: Staff | null) {
    if (!staff?.keptSignInId || staff.signInVersion <= signInVersion) {
      updateStaff(staff, { signInVersion, signInId: null });
      return;
    }
    getCurrentClaims('member').then(
      (claims) => updateStaff(staff, parseSignInClaims(claims)),
      (error: unknown) => observer.onError(toRequestError(error)),
    );
  }

  /** The session keeps the last valid data of a listener that fails, and its health says so. */
  function createObserver<Data>(onData: (data: Data) => void): Observer<Data> {
    return {
      onData: (data) => {
        failingListeners.delete(onData);
        updateHealthInput({ hasUnreadableData: failingListeners.size > 0 });
        onData(data);
      },
      onError: (error) => {
        failingListeners.add(onData);
        updateHealthInput({ hasUnreadableData: true });
        observer.onError(error);
      },
    };
  }

  function subscribeToOwnDocument(): Unsubscribe {
    if (isSharedPost) {
      return subscribeToDocument(
        buildDeviceRef(hospitalId, uid),
        createObserver((device) => (device ? updateDevice(device) : observer.onData(null))),
      );
    }
    return subscribeToDocument(buildStaffRef(hospitalId, uid), createObserver(checkStaff));
  }

  const subscriptions = [
    subscribeToOwnDocument(),
    subscribeToDocument(
      buildHospitalRef(hospitalId),
      createObserver((hospital) => (hospital ? updateParts({ hospital }) : observer.onData(null))),
    ),
    subscribeToQuery(
      buildDepartmentQuery(hospitalId),
      createObserver((departments) =>
        updateParts({
          departments: sortByLabel(departments, ({ name }) => name),
        }),
      ),
    ),
    subscribeToQuery(
      buildRoleQuery(hospitalId),
      createObserver((roles) => updateParts({ roles })),
    ),
  ];
  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
