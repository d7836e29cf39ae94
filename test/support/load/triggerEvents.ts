import { retry } from 'es-toolkit';
import { handleCallWritten } from '../../../functions/src/calls/statusLog';
import type { ServerDependencies } from '../../../functions/src/core/dependencies';
import type { TestHospital } from '../TestHospital';
import type { JourneyResult } from './callJourney';

const HOLDER_ACTIONS = ['call_coming', 'call_with_patient', 'call_resolved'];

/** The log entries of holders' own writes, which only the trigger creates. */
export async function countHolderEntries(hospital: TestHospital): Promise<number> {
  const entries = await hospital.readLogEntries();
  return entries.filter(({ action }) => HOLDER_ACTIONS.includes(action)).length;
}

/**
 * Firestore delivers each event at least once, but the emulator drops some under load. This
 * delivers every holder's write again, whether or not it is logged, and retries as Firestore does.
 */
export async function redeliverHolderWrites(
  dependencies: ServerDependencies,
  journeys: JourneyResult[],
): Promise<void> {
  for (const { before, after } of journeys.flatMap(({ holderWrites }) => holderWrites)) {
    await retry(() => handleCallWritten(dependencies, before, after), { retries: 5, delay: 1000 });
  }
}
