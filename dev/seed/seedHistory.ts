import { subDays } from 'date-fns/subDays';
import { randomInt, sample } from 'es-toolkit';
import { addCalendarDays, getLocalDay, listDays } from '../../domain/calendarDays';
import { buildNewCall } from '../../domain/calls/newCall';
import type { Call } from '../../domain/model/call';
import { summarizeRoom } from '../../functions/src/calls/rooms';
import { getHospitalCollections } from '../../functions/src/core/collections';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { runOptimisticTransaction } from '../../functions/src/core/optimisticTransaction';
import { addToTotals } from '../../functions/src/reports/periodTotals';
import { buildClosedCallFields, listWardCalls, type ClosedCallOptions } from './closedCalls';
import type { Ward } from './wards';

const DAY_COUNT = 28;
/** Fewer than on a real ward, because the emulator slows as it fills. */
const DAILY_CALLS_PER_ROOM = 1;
const PATIENT_FIELDS = {
  patientSessionId: 'former-patient',
  patientLang: 'en',
  type: 'regular',
  reasonKey: null,
  text: null,
} as const;

function buildPastCall(ward: Ward, options: ClosedCallOptions): Call {
  const room = sample(ward.rooms);
  const { id, displayName } = sample(ward.nurses);
  const summary = summarizeRoom(ward.hospital, ward.department, room);
  const callId = `${ward.department.id}-${options.id}`;
  return {
    ...buildNewCall(callId, room, summary, PATIENT_FIELDS, options.createdAt),
    ...buildClosedCallFields({ ...options, nurse: { id, displayName } }),
    id: callId,
    roomId: room.id,
    roomLabel: room.label,
  };
}

/** Four weeks of closed calls and nurses' hours, and a recent test of all but the last call point. */
export async function seedHistory(
  { database, getCurrentTime }: ServerDependencies,
  ward: Ward,
): Promise<void> {
  const { hospital, department, rooms, nurses } = ward;
  const { timeZone } = hospital;
  const collections = getHospitalCollections(database, hospital.id);
  const lastDay = addCalendarDays(getLocalDay(getCurrentTime(), timeZone), -1);
  const callCount = DAY_COUNT * DAILY_CALLS_PER_ROOM * rooms.length;

  const batch = database.batch();
  const firstIndex = randomInt(1_000_000);
  const wardCalls = listWardCalls({
    lastDay,
    dayCount: DAY_COUNT,
    callCount,
    timeZone,
    firstIndex,
  });
  for (const options of wardCalls) {
    const call = buildPastCall(ward, options);
    batch.create(collections.calls.doc(call.id), call);
  }
  const lastTest = { at: subDays(getCurrentTime(), 6), testerName: sample(nurses).displayName };
  for (const { id } of rooms.slice(0, -1)) batch.update(collections.rooms.doc(id), { lastTest });
  await batch.commit();

  const days = listDays({ firstDay: addCalendarDays(lastDay, 1 - DAY_COUNT), lastDay });
  const totals = { nurseMinutes: nurses.length * 12 * 60 };
  const addends = days.map((day) => ({ departmentId: department.id, day, totals }));
  await runOptimisticTransaction(database, (transaction) =>
    addToTotals(transaction, collections, addends),
  );
}
