import { useState } from 'react';
import { findLikelyLocation } from '../../domain/help/origins';
import type { HelpLocation } from '../../domain/model/helpRequest';
import { listShiftDepartmentIds } from '../../domain/shifts/shiftStatus';
import { getMember, getMemberDepartmentIds } from '../services/session/sessionStore';
import { useOpenCalls } from './useOpenCalls';
import { useMemberSession } from './useSession';

function getLocationKey({ departmentId, roomLabel }: HelpLocation): string {
  return `${departmentId}:${roomLabel}`;
}

/** The location that a help request will name, and the others that the sender can choose. */
export function useHelpLocation(origin: HelpLocation | null) {
  const session = useMemberSession();
  const { calls, helpRequests } = useOpenCalls();
  const [chosenKey, setChosenKey] = useState<string | null>(null);

  const departmentIds = getMemberDepartmentIds(session);
  const departments = session.departments
    .filter(({ id }) => departmentIds.includes(id))
    .map(({ id, name }) => ({
      callId: null,
      departmentId: id,
      departmentName: name,
      roomLabel: null,
    }));
  const likelyLocation = origin ?? findLikelyLocation(getMember(session).id, calls, helpRequests);
  const locations: HelpLocation[] = likelyLocation?.roomLabel
    ? [likelyLocation, ...departments]
    : departments;
  const shiftIds = session.status === 'staff' ? listShiftDepartmentIds(session.staff) : [];
  const shiftLocations = departments.filter(({ departmentId }) => shiftIds.includes(departmentId));
  const defaultLocations = shiftLocations.length > 0 ? shiftLocations : departments;
  const location =
    locations.find((candidate) => getLocationKey(candidate) === chosenKey) ??
    likelyLocation ??
    (defaultLocations.length === 1 ? defaultLocations[0] : undefined);

  return {
    /** Undefined for a member who works in several departments or none, until they choose. */
    location,
    /** Only Critical can name another department, unless it is for a call there. */
    allowsLowerLevels:
      Boolean(location?.callId) || departmentIds.some((id) => id === location?.departmentId),
    options: locations.map((option) => ({
      value: getLocationKey(option),
      label: option.roomLabel ?? option.departmentName,
    })),
    value: location ? getLocationKey(location) : null,
    onChange: setChosenKey,
  };
}
