// Valid documents that refer to each other by default. A test overrides only what it is about.
import type { Alert } from '../../domain/model/alert';
import type { BedsideDevice } from '../../domain/model/bedsideDevice';
import type { Call } from '../../domain/model/call';
import { DEFAULT_CHAINS } from '../../domain/model/chain';
import type { Device } from '../../domain/model/device';
import type { HelpRequest } from '../../domain/model/helpRequest';
import {
  DATA_FORMAT_VERSION,
  DEFAULT_ALERT_SETTINGS,
  INITIAL_DEPARTMENT_FIELDS,
  type Department,
  type Hospital,
  type Room,
} from '../../domain/model/hospital';
import type { LogEntry } from '../../domain/model/logEntry';
import { INITIAL_CHAT_FIELDS } from '../../domain/model/message';
import type { RefusedCall } from '../../domain/model/refusedCall';
import type { Role, Staff } from '../../domain/model/staff';
import { TEST_START_TIME } from './TestClock';

export function buildHospital(overrides: Partial<Hospital> = {}): Hospital {
  return {
    id: 'hospital-1',
    name: 'Riverside Hospital',
    code: 'RVRSDE',
    defaultLang: 'en',
    timeZone: 'Europe/London',
    stationPhone: '+44 20 7946 0100',
    alertSettings: DEFAULT_ALERT_SETTINGS,
    hasRecoveryCode: true,
    dataFormatVersion: DATA_FORMAT_VERSION,
    sheetsPrintedAt: null,
    isSuspended: false,
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildDepartment(overrides: Partial<Department> = {}): Department {
  return {
    id: 'department-1',
    hospitalId: 'hospital-1',
    name: 'Cardiology',
    stationPhone: null,
    ...INITIAL_DEPARTMENT_FIELDS,
    ...overrides,
  };
}

export function buildRoom(overrides: Partial<Room> = {}): Room {
  return {
    id: 'room-1',
    departmentId: 'department-1',
    label: '204 B',
    roomCode: 'ABCDEFGH23',
    lastTest: null,
    active: true,
    ...overrides,
  };
}

export function buildRole(overrides: Partial<Role> = {}): Role {
  return {
    id: 'role-1',
    hospitalId: 'hospital-1',
    name: 'Resuscitation team',
    builtIn: null,
    isAdmin: false,
    receivesEmergency: false,
    ...overrides,
  };
}

export function buildStaff(overrides: Partial<Staff> = {}): Staff {
  return {
    id: 'staff-1',
    hospitalId: 'hospital-1',
    login: 'maria',
    displayName: 'Maria Santos',
    roleIds: ['nurse'],
    isAdmin: overrides.roleIds?.includes('admin') ?? false,
    departmentIds: ['department-1'],
    lang: 'en',
    onShift: true,
    shiftDepartmentIds: null,
    shiftSwitchedAt: null,
    scheduleDueAt: null,
    scheduleChangedAt: null,
    bedAssignments: [],
    breakEndsAt: null,
    alertWhenOffShift: true,
    offShiftPrompt: 'unasked',
    status: 'active',
    pushTokens: [],
    activation: null,
    hasPin: false,
    isPinPromptDismissed: false,
    signInVersion: 0,
    keptSignInId: null,
    noticesReadAt: null,
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: 'device-1',
    hospitalId: 'hospital-1',
    staffId: 'staff-1',
    sharedPost: false,
    name: null,
    platform: 'android',
    departmentIds: [],
    grantedDepartmentIds: overrides.sharedPost ? (overrides.departmentIds ?? []) : [],
    ownerDepartmentIds: overrides.sharedPost ? [] : ['department-1'],
    createdByStaffId: null,
    notificationsGranted: true,
    lastSeen: TEST_START_TIME,
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildBedsideDevice(overrides: Partial<BedsideDevice> = {}): BedsideDevice {
  return {
    id: 'bedside-1',
    hospitalId: 'hospital-1',
    roomId: 'room-1',
    roomLabel: '204 B',
    departmentId: 'department-1',
    isRoomActive: true,
    platform: 'android',
    createdByStaffId: 'staff-1',
    createdByName: 'Maria Silva',
    battery: null,
    lastSeen: TEST_START_TIME,
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildCall(overrides: Partial<Call> = {}): Call {
  const { id = 'call-1', createdAt = TEST_START_TIME, type = 'regular' } = overrides;
  const isRegular = type === 'regular';
  return {
    ...INITIAL_CHAT_FIELDS,
    id,
    hospitalId: 'hospital-1',
    roomId: 'room-1',
    departmentId: 'department-1',
    patientSessionId: 'patient-1',
    patientLang: 'en',
    roomLabel: '204 B',
    departmentName: 'Cardiology',
    stationPhone: '+44 20 7946 0100',
    longWaitSeconds: DEFAULT_ALERT_SETTINGS.longWaitSeconds,
    type,
    reasonKey: isRegular ? 'water' : null,
    text: null,
    status: 'sent',
    statusChangedAt: createdAt,
    statusActorId: null,
    holderStaffId: null,
    holderName: null,
    previousHolder: null,
    initialType: null,
    addedReasons: [],
    tester: null,
    enteredBy: null,
    groupCallIds: [id],
    requestCount: 1,
    ringingStaffIds: [],
    declinedStaffIds: [],
    lastFullAlertAt: null,
    lastUrgentAt: null,
    chain: DEFAULT_CHAINS[isRegular ? 'regular' : 'emergency'],
    escalationStep: 0,
    stepStartedAt: createdAt,
    chainDueAt: null,
    arrivalTimer: null,
    nextEscalationAt: null,
    alertCount: 0,
    alertedStaffIds: [],
    events: [],
    createdAt,
    receivedAt: null,
    acceptedAt: null,
    comingAt: null,
    arrivedAt: null,
    resolvedAt: null,
    cancelledAt: null,
    isCounted: false,
    ...overrides,
  };
}

export function buildRefusedCall(overrides: Partial<RefusedCall> = {}): RefusedCall {
  return {
    id: 'room-1_regular',
    hospitalId: 'hospital-1',
    departmentId: 'department-1',
    roomId: 'room-1',
    roomLabel: '204 B',
    type: 'regular',
    reasonKey: 'water',
    refusedAt: TEST_START_TIME,
    reportedAt: TEST_START_TIME,
    alertId: null,
    alertedStaffIds: [],
    isDismissed: false,
    ...overrides,
  };
}

export function buildHelpRequest(overrides: Partial<HelpRequest> = {}): HelpRequest {
  return {
    id: 'help-request-1',
    hospitalId: 'hospital-1',
    callId: null,
    departmentId: 'department-1',
    departmentName: 'Cardiology',
    roomLabel: '204 B',
    fromStaffId: 'staff-2',
    fromStaffName: 'James Okafor',
    level: 'need_help',
    status: 'open',
    sharedPostId: null,
    responders: [],
    declinedStaffIds: [],
    alertCount: 0,
    ringingEndsAt: null,
    isCounted: false,
    alertedStaffIds: [],
    nextEscalationAt: null,
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const id = overrides.id ?? overrides.alertId ?? 'alert-1';
  return {
    id,
    alertId: id,
    hospitalId: 'hospital-1',
    kind: 'call',
    callId: 'call-1',
    helpRequestId: null,
    type: 'regular',
    loud: false,
    lang: 'en',
    roomLabel: '204 B',
    createdAt: TEST_START_TIME,
    acknowledgedAt: null,
    ...overrides,
  };
}

export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id: 'log-entry-1',
    hospitalId: 'hospital-1',
    action: 'call_accepted',
    actorId: 'staff-1',
    actorName: 'Maria Santos',
    targetId: 'call-1',
    targetLabel: '204 B',
    departmentId: 'department-1',
    changes: [],
    at: TEST_START_TIME,
    ...overrides,
  };
}
