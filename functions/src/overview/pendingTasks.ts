import { countBy, partition } from 'es-toolkit';
import { getBedsideState } from '../../../domain/bedside/deviceState';
import { isCallPointUntested } from '../../../domain/callPoints/testStatus';
import { isDeviceOnline } from '../../../domain/model/device';
import type { Staff } from '../../../domain/model/staff';
import type { PendingTasks } from '../../../domain/requests/overview';
import {
  findUpcomingGaps,
  getUpcomingDayRange,
  getWallClockTime,
  type LocalTime,
} from '../../../domain/shifts/gaps';
import { getBedsideDevices } from '../bedside/deviceDocuments';
import type { StaffContext } from '../core/authorization';
import {
  readRequiredDocument,
  readValidDocuments,
  type HospitalCollections,
} from '../core/collections';
import { getShiftCollection, readScheduleDays } from '../shifts/scheduleStore';

async function findFirstGap(
  collections: HospitalCollections,
  departmentId: string,
  staff: Staff[],
  now: LocalTime,
): Promise<PendingTasks['scheduleGaps']> {
  const [weeklyShifts, days] = await Promise.all([
    readValidDocuments(getShiftCollection(collections).where('departmentId', '==', departmentId)),
    readScheduleDays(collections, [departmentId], getUpcomingDayRange(now)),
  ]);
  const members = staff.filter(({ departmentIds }) => departmentIds.includes(departmentId));
  const [gap] = findUpcomingGaps({ weeklyShifts, days }, members, now);
  return gap ? [{ departmentId, gap }] : [];
}

async function countOfflineDevices(collections: HospitalCollections, staff: Staff[], now: Date) {
  const [devices, bedsideDevices] = await Promise.all([
    readValidDocuments(collections.devices),
    readValidDocuments(getBedsideDevices(collections)),
  ]);
  const [online, offline] = partition(devices, (device) => isDeviceOnline(device, now));
  const onlineStaffIds = new Set(online.map(({ staffId }) => staffId));
  return [
    ...offline.filter(({ sharedPost }) => sharedPost),
    ...staff.filter(({ id, onShift }) => onShift && !onlineStaffIds.has(id)),
    ...bedsideDevices.filter((device) => getBedsideState(device, now) === 'offline'),
  ].length;
}

async function countUntestedCallPoints(
  collections: HospitalCollections,
  departmentIds: string[],
  now: Date,
): Promise<PendingTasks['untestedCallPoints']> {
  const rooms = await readValidDocuments(collections.rooms.where('active', '==', true));
  const untestedRooms = rooms.filter((room) => isCallPointUntested(room, now));
  return Object.entries(countBy(untestedRooms, ({ departmentId }) => departmentId))
    .filter(([departmentId]) => departmentIds.includes(departmentId))
    .map(([departmentId, count]) => ({ departmentId, count }));
}

export async function getPendingTasks(context: StaffContext): Promise<PendingTasks> {
  const { collections } = context;
  const now = context.getCurrentTime();
  const [hospital, departments, staff] = await Promise.all([
    readRequiredDocument(collections.hospital),
    readValidDocuments(collections.departments.where('active', '==', true)),
    readValidDocuments(collections.staff.where('status', '==', 'active')),
  ]);
  const departmentIds = departments.map(({ id }) => id);
  const localNow = getWallClockTime(now, hospital.timeZone);
  const [gaps, offlineDeviceCount, untestedCallPoints] = await Promise.all([
    Promise.all(departmentIds.map((id) => findFirstGap(collections, id, staff, localNow))),
    countOfflineDevices(collections, staff, now),
    countUntestedCallPoints(collections, departmentIds, now),
  ]);
  return { scheduleGaps: gaps.flat(), offlineDeviceCount, untestedCallPoints };
}
