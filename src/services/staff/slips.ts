import { chunk } from 'es-toolkit';
import type { Slip } from '../../../domain/accounts/slips';
import { MAX_STAFF_IMPORT_ROW_COUNT } from '../../../domain/limits';
import { BULK_TIMEOUT_MS, defineAdminOperation } from '../firebase/operations';

const sendIssueRequest = defineAdminOperation('issueSlips', BULK_TIMEOUT_MS);

/** The people's valid slips, in the order of `staffIds`. A slip is created where there is none. */
export async function issueSlips(staffIds: string[]): Promise<Slip[]> {
  const slips: Slip[] = [];
  for (const chunkIds of chunk(staffIds, MAX_STAFF_IMPORT_ROW_COUNT)) {
    slips.push(...(await sendIssueRequest({ staffIds: chunkIds, shouldReplace: false })).slips);
  }
  return slips;
}

export async function replaceSlip(staffId: string): Promise<void> {
  await sendIssueRequest({ staffIds: [staffId], shouldReplace: true });
}
