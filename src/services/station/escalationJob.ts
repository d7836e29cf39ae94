import { jobHeartbeatSchema } from '../../../domain/model/alert';

export const ESCALATION_JOB_REF = { path: 'system/escalationJob', schema: jobHeartbeatSchema };
