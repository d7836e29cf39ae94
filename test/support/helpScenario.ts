import { randomUUID } from 'node:crypto';
import type { Operations } from '../../dev/operations';
import type { HelpLevel } from '../../domain/model/helpRequest';
import { readQuery, readRequiredDocument } from '../../functions/src/core/collections';
import type { CallScenario } from './CallScenario';
import type { TestSharedPost, TestStaff } from './TestHospital';

type HelpInput = Partial<Operations['requestHelp']['input']>;
export type RequestId = { helpRequestId: string };

/** Adds `sender`, who asks for help by default, and a second nurse to `scenario`. */
export async function createHelpScenario(scenario: CallScenario) {
  const [sender, nurse] = await Promise.all([
    scenario.addStaff('sender'),
    scenario.addStaff('nurse'),
  ]);

  function requestHelp(
    level: HelpLevel,
    input: HelpInput = {},
    { caller }: TestStaff | TestSharedPost = sender,
  ) {
    return scenario.server.sendRequest(caller, 'requestHelp', {
      idempotencyKey: randomUUID(),
      level,
      departmentId: scenario.hospital.department.id,
      callId: null,
      location: null,
      ...input,
    });
  }

  const answerRequest = ({ caller }: TestStaff, request: RequestId) =>
    scenario.server.sendRequest(caller, 'answerHelpRequest', request);
  const declineRequest = ({ caller }: TestStaff, request: RequestId) =>
    scenario.server.sendRequest(caller, 'declineHelpRequest', request);
  const reportEnoughHelp = ({ caller }: TestStaff, request: RequestId) =>
    scenario.server.sendRequest(caller, 'reportEnoughHelp', request);
  const readRequests = () => readQuery(scenario.hospital.collections.helpRequests);
  const readRequest = ({ helpRequestId }: RequestId) =>
    readRequiredDocument(scenario.hospital.collections.helpRequests.doc(helpRequestId));
  const addDoctor = (id = 'doctor', options = {}) =>
    scenario.addStaff(id, { roleIds: ['doctor'], ...options });

  return {
    sender,
    nurse,
    requestHelp,
    answerRequest,
    declineRequest,
    reportEnoughHelp,
    readRequests,
    readRequest,
    addDoctor,
  };
}

export type HelpScenario = Awaited<ReturnType<typeof createHelpScenario>>;
