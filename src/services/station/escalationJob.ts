export const ESCALATION_JOB_PATH = 'system/escalationJob';
