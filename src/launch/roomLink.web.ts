import { parseRoomCode } from '../../domain/roomLinks';
import { BEDSIDE_KEY, SESSION_KEY } from '../services/storage/storageKeys';

/** AsyncStorage keeps its values in localStorage, which a browser can block. */
export function hasStoredValue(key: string): boolean {
  try {
    return localStorage.getItem(key) !== null;
  } catch {
    return false;
  }
}

/**
 * The room whose patient screens the page opens without the navigator. A bedside device stays at
 * its own bed, and a signed-in browser opens the staff app until its user calls as a patient.
 */
export function getPatientRoomCode(): string | null {
  const isPatientChosen = new URLSearchParams(location.search).get('as') === 'patient';
  const opensStaffApp = hasStoredValue(SESSION_KEY) && !isPatientChosen;
  return opensStaffApp || hasStoredValue(BEDSIDE_KEY) ? null : parseRoomCode(location.href);
}

/** Whether the page opens the staff app with a stored session. */
export function isMemberLaunch(): boolean {
  return getPatientRoomCode() === null && hasStoredValue(SESSION_KEY);
}
