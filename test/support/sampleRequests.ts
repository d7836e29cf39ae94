import { randomUUID } from 'node:crypto';
import { createPatientCaller } from '../../dev/callers';
import type { Operations } from '../../dev/operations';
import { OTHER_TEST_PASSWORD, OTHER_TEST_PIN, TEST_PASSWORD } from '../../dev/testLogins';
import { DEFAULT_CHAINS } from '../../domain/model/chain';
import { DEFAULT_ALERT_SETTINGS } from '../../domain/model/hospital';
import { bindBedsideDevice } from './bedside';
import type { TestServer } from './testServer';

/** The least privileged kind of caller that an operation serves. */
export type Audience = 'public' | 'patient' | 'bedside' | 'staff' | 'sharedPost' | 'admin';

type SampleRequests = {
  [Name in keyof Operations]: [audience: Audience, input: Operations[Name]['input']];
};

/** Creates a hospital with one of everything, and a well-formed request for every operation. */
export async function createSampleHospital(server: TestServer) {
  const hospital = await server.createHospital();
  const [admin, nurse, applicant, sharedPost, role] = await Promise.all([
    hospital.addAdmin({ password: TEST_PASSWORD }),
    hospital.addStaff({ password: TEST_PASSWORD }),
    hospital.addStaff({ status: 'pending', device: 'none' }),
    hospital.addSharedPost(),
    hospital.addRole(),
  ]);
  const patient = createPatientCaller();
  const bedside = await bindBedsideDevice(server, nurse.caller, hospital.room);
  const { id: departmentId } = hospital.department;
  const { id: roomId, roomCode } = hospital.room;
  const { id: hospitalId, code: hospitalCode } = hospital.document;
  const { id: staffId, login, token } = nurse;
  const { id: callId } = await hospital.addCall({ patientSessionId: patient.uid, text: 'Water' });
  const { id: helpRequestId } = await hospital.addHelpRequest({
    fromStaffId: staffId,
    level: 'critical_all',
  });
  const { id: refusedCallId, refusedAt } = await hospital.addRefusedCall();
  const colleagueRequest = await hospital.addHelpRequest({ fromStaffId: admin.id });

  const departmentIds = [departmentId];
  const inviteInput = { roleId: role.id, departmentIds, validDays: 7, maxUses: 1 };
  const invite = await server.sendRequest(admin.caller, 'createInvite', inviteInput);
  const inviteLink = { hospitalCode, token: invite.token };

  const importedStaff = await hospital.addStaff({
    device: 'none',
    activation: { slipExpiresAt: null },
  });
  const slipInput = { staffIds: [importedStaff.id], shouldReplace: false };
  const { slips } = await server.sendRequest(admin.caller, 'issueSlips', slipInput);

  const idempotencyKey = randomUUID();
  const account = { displayName: 'Nina Berg', login: 'nina', password: TEST_PASSWORD };
  const registration = { ...account, idempotencyKey, lang: 'en' } as const;
  const assignment = { roleIds: [role.id], departmentIds };
  const settings = {
    defaultLang: 'en',
    timeZone: 'Europe/Berlin',
    stationPhone: '555 0100',
  } as const;
  const recoveryCode = 'ABCDEFGHJKMNPQRSTUVW';
  const content = { kind: 'text', text: 'Hello' } as const;

  // prettier-ignore
  const requests: SampleRequests = {
    getRoom: ['public', { roomCode }],
    createPatientToken: ['public', { roomCode }],
    getServerTime: ['public', {}],
    signIn: ['public', { hospitalCode, login, password: TEST_PASSWORD }],
    replaceTemporaryPassword: ['public', { hospitalCode, login, password: TEST_PASSWORD, newPassword: OTHER_TEST_PASSWORD }],
    getRegistrationPolicy: ['public', {}],
    createHospital: ['public', { ...registration, ...settings, hospitalName: 'Hillside' }],
    getJoinOptions: ['public', { hospitalCode }],
    requestToJoin: ['public', { ...registration, hospitalCode, departmentIds }],
    getInvite: ['public', inviteLink],
    claimInvite: ['public', { ...registration, ...inviteLink }],
    claimSlip: ['public', { idempotencyKey, hospitalCode, token: slips[0]!.token, password: TEST_PASSWORD, lang: 'en' }],
    recoverAdmin: ['public', { idempotencyKey, hospitalCode, recoveryCode, login: admin.login, password: TEST_PASSWORD }],

    createCall: ['patient', { roomCode, idempotencyKey, type: 'regular', reasonKey: 'other', text: 'Cold', lang: 'en' }],
    withdrawCallRequest: ['patient', { roomCode, idempotencyKey }],
    reportFeelingWorse: ['patient', { hospitalId, callId, idempotencyKey }],
    cancelOwnCall: ['patient', { hospitalId, callId }],
    sendMessage: ['patient', { hospitalId, callId, messageId: randomUUID(), lang: 'en', content }],
    setPatientLanguage: ['patient', { hospitalId, callId, lang: 'es' }],
    translateText: ['patient', { hospitalId, callId, messageId: null, lang: 'es' }],

    checkInBedsideDevice: ['bedside', { isIdle: true }],
    leaveBedsideMode: ['bedside', { login, password: TEST_PASSWORD }],

    enterCall: ['staff', { idempotencyKey, roomId, type: 'regular', reasonKey: 'water', isInRoom: false }],
    acceptCall: ['staff', { callId }],
    declineCalls: ['staff', { declines: [{ callId, alertedAtMs: 0 }] }],
    changeCallStatus: ['staff', { callId, status: 'cancelled' }],
    handOverCall: ['staff', { callId, colleagueId: admin.id }],
    arriveAtCall: ['staff', { callId }],
    findCallPoint: ['staff', { roomCode }],
    startCallPointTest: ['staff', { roomCode, idempotencyKey }],
    listCallPoints: ['admin', { departmentId }],
    offerCall: ['staff', { callId, colleagueId: admin.id }],
    saveAssignments: ['staff', { departmentId, assignments: [{ staffId, roomIds: [roomId] }] }],
    startBreak: ['staff', { minutes: 15 }],
    endBreak: ['staff', {}],
    requestHelp: ['staff', { idempotencyKey, level: 'critical_all', departmentId, callId, location: 'Hall' }],
    answerHelpRequest: ['staff', { helpRequestId: colleagueRequest.id }],
    declineHelpRequest: ['staff', { helpRequestId: colleagueRequest.id }],
    reportEnoughHelp: ['staff', { helpRequestId }],
    identifyHelpSender: ['sharedPost', { helpRequestId }],
    setHelpLocation: ['staff', { helpRequestId, departmentId, location: 'Hall' }],
    listBeds: ['staff', { departmentId }],
    closeHelpRequest: ['staff', { helpRequestId }],
    dismissRefusedCall: ['staff', { refusedCallId, refusedAtMs: refusedAt.getTime() }],
    acknowledgeCalls: ['staff', { callIds: [callId] }],
    registerDevice: ['staff', { previousToken: token, platform: 'ios', notificationsGranted: true }],
    unregisterDevice: ['staff', { token }],
    acknowledgeAlerts: ['staff', { token, alertIds: [`${callId}_1`] }],
    sendTestAlert: ['staff', { token }],
    setShift: ['staff', { onShift: false }],
    changePassword: ['staff', { currentPassword: TEST_PASSWORD, newPassword: OTHER_TEST_PASSWORD }],
    setPin: ['staff', { pin: OTHER_TEST_PIN }],
    createSharedPost: ['staff', { name: 'Desk', departmentIds, platform: 'web' }],
    createBedsideDevice: ['staff', { roomCode, platform: 'web' }],
    leaveSharedPost: ['sharedPost', { login, password: TEST_PASSWORD }],

    postNotice: ['admin', { idempotencyKey, title: 'Drill', body: 'Fire drill at ten' }],
    endStaffShift: ['admin', { staffId, departmentId }],
    applyChainPreset: ['admin', { departmentId, preset: 'assigned_nurse_first' }],
    previewChain: ['admin', { roomId, callType: 'regular', reasonKey: 'water', reasonRoleId: null, steps: DEFAULT_CHAINS.regular }],
    setReasonRole: ['admin', { departmentId, reasonKey: 'water', roleId: role.id }],
    deleteNotice: ['admin', { noticeId: 'notice-1' }],
    revokeDevice: ['admin', { deviceId: sharedPost.id }],
    revokeBedsideDevice: ['admin', { deviceId: bedside.uid }],
    createStaff: ['admin', { ...account, ...assignment }],
    updateStaff: ['admin', { ...assignment, staffId, displayName: 'Maria Silva' }],
    importStaff: ['admin', { people: [{ displayName: 'Omar Haddad', login: 'ohaddad', ...assignment }] }],
    issueSlips: ['admin', slipInput],
    approveJoinRequest: ['admin', { ...assignment, staffId: applicant.id }],
    rejectJoinRequest: ['admin', { staffId: applicant.id }],
    deactivateStaff: ['admin', { staffId }],
    reactivateStaff: ['admin', { staffId }],
    resetPassword: ['admin', { staffId, password: TEST_PASSWORD }],
    unlockStaff: ['admin', { staffId }],
    getLockedStaff: ['admin', {}],
    replaceRecoveryCode: ['admin', {}],
    createInvite: ['admin', inviteInput],
    revokeInvite: ['admin', { inviteId: invite.inviteId }],
    createRole: ['admin', { name: 'Porter', receivesEmergency: false }],
    updateRole: ['admin', { roleId: role.id, name: 'Porter', receivesEmergency: true }],
    deleteRole: ['admin', { roleId: role.id }],
    updateHospital: ['admin', { ...settings, name: 'Hillside' }],
    updateAlertSettings: ['admin', DEFAULT_ALERT_SETTINGS],
    recordSheetsPrinted: ['admin', {}],
    getDepartmentActivity: ['admin', {}],
    getPendingTasks: ['admin', {}],
    createDepartment: ['admin', { name: 'Surgery', stationPhone: '555 0101' }],
    updateDepartment: ['admin', { departmentId, name: 'Surgery', stationPhone: '555 0101', active: true }],
    deleteDepartment: ['admin', { departmentId }],
    createRoom: ['admin', { departmentId, label: '301' }],
    updateRoom: ['admin', { roomId, departmentId, label: '301', active: true }],
    deleteRoom: ['admin', { roomId }],
    replaceRoomCode: ['admin', { roomId }],
    importRooms: ['admin', { rows: [{ departmentName: 'Surgery', label: '301' }] }],
    saveScheduleDay: ['admin', { departmentId, day: '2026-03-04', slots: [{ start: '07:00', end: '15:00', staffIds: [staffId] }] }],
    importRoster: ['admin', { departmentId, slotsByDay: { '2026-03-05': [{ start: '07:00', end: '15:00', staffIds: [staffId] }] }, codes: [{ code: 'e', times: { start: '07:00', end: '15:00' } }] }],
    saveSchedule: ['admin', { departmentId, weekdays: [1], slots: [{ start: '07:00', end: '15:00', staffIds: [staffId] }] }],
    saveChain: ['admin', { callType: 'regular', steps: [...DEFAULT_CHAINS.regular, { afterSeconds: 600, targets: [`role:${role.id}`], loud: true, repeatEverySeconds: 60 }] }],
  };

  const callers = {
    public: createPatientCaller(),
    patient,
    bedside,
    staff: nurse.caller,
    sharedPost: sharedPost.caller,
    admin: admin.caller,
  };
  return { hospital, requests, callers };
}
