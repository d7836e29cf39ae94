import type { Call } from '../../../domain/model/call';
import { callRecordSchema, type CallRecord } from '../../../domain/model/report';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';

/** Empty until the call is closed and counted. The rules need the department. */
export function buildCallRecordsQuery(call: Call): QuerySpec<CallRecord> {
  return {
    path: getHospitalPath(call.hospitalId, 'callRecords'),
    schema: callRecordSchema,
    where: [
      ['departmentId', '==', call.departmentId],
      ['callId', '==', call.id],
    ],
  };
}
