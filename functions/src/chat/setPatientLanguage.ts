import { isCallOpen } from '../../../domain/calls/status';
import type { SetPatientLanguageInput } from '../../../domain/requests/chat';
import { readPatientSessionId } from '../bedside/grants';
import { requireOwnCall } from '../core/authorization';
import { getHospitalCollections, readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';

/** Shows staff the language that the patient reads now. A closed call stays as it is. */
export async function setPatientLanguage(
  context: RequestContext,
  { hospitalId, callId, lang }: SetPatientLanguageInput,
): Promise<void> {
  const patientSessionId = await readPatientSessionId(context);
  const callReference = getHospitalCollections(context.database, hospitalId).calls.doc(callId);
  const call = await readRequiredDocument(callReference);
  requireOwnCall(call, patientSessionId);
  if (call.patientLang === lang || !isCallOpen(call)) return;
  await enforceRateLimit(context, RATE_LIMITS.message, patientSessionId);
  await callReference.update({ patientLang: lang });
}
