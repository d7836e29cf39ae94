import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';
import { memoize } from 'es-toolkit';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { createSharedPostCaller, createStaffCaller } from '../../dev/callers';
import { HOSPITAL_CODE_LENGTH, ROOM_CODE_LENGTH } from '../../domain/codes';
import type { Call } from '../../domain/model/call';
import {
  CHAIN_TYPES,
  createChainSteps,
  DEFAULT_CHAINS,
  type ChainType,
  type StepSettings,
} from '../../domain/model/chain';
import type { Device } from '../../domain/model/device';
import type { HelpRequest } from '../../domain/model/helpRequest';
import type { Department, Hospital, Room } from '../../domain/model/hospital';
import type { LogEntry } from '../../domain/model/logEntry';
import type { RefusedCall } from '../../domain/model/refusedCall';
import { createBuiltInRoles, type Role, type Staff } from '../../domain/model/staff';
import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import { getRefusedCalls } from '../../functions/src/calls/refusedCalls';
import {
  getHospitalCollections,
  getRootCollections,
  readQuery,
  readRequiredDocument,
  type HospitalCollections,
} from '../../functions/src/core/collections';
import { createCredential, getCredentialReference } from '../../functions/src/core/credentials';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import type { Caller } from '../../functions/src/core/operations';
import { generateCode } from '../../functions/src/core/randomCodes';
import { getPostGrants } from '../../functions/src/sharedPosts/postDocuments';
import * as documents from './documents';

/** Hashing takes 200 ms, so staff with the same secret share one hash. */
const getCredential = memoize((secret: string) => createCredential(secret));

const createId = (prefix: string) => `${prefix}-${generateCode(8).toLowerCase()}`;

export interface StaffOptions extends Partial<Staff> {
  /** An `online` device stays online however far the clock advances. */
  device?: 'online' | 'offline' | 'none';
  password?: string;
  pin?: string;
}

export interface TestStaff extends Staff {
  caller: Caller;
  /** The id of the device, which exists unless `device` was `none`. */
  token: string;
}

export interface TestSharedPost extends Device {
  caller: Caller;
}

type Storage = Pick<ServerDependencies, 'database' | 'getCurrentTime'>;

/** Writes documents directly, so that a test's set-up does not depend on other operations. */
export class TestHospital {
  readonly id: string;
  readonly collections: HospitalCollections;
  /** The default for staff, rooms and calls. */
  readonly department: Department;
  readonly room: Room;

  private readonly database: Firestore;
  private readonly getCurrentTime: () => Date;

  private constructor(
    storage: Storage,
    readonly document: Hospital,
  ) {
    this.id = document.id;
    this.database = storage.database;
    this.getCurrentTime = storage.getCurrentTime;
    this.collections = getHospitalCollections(this.database, this.id);
    this.department = this.buildDepartment({});
    this.room = this.buildRoom({});
  }

  /** Creates a hospital with the built-in roles, the default chains, a department and a room. */
  static async create(storage: Storage, overrides: Partial<Hospital> = {}): Promise<TestHospital> {
    const document = documents.buildHospital({
      id: createId('hospital'),
      code: generateCode(HOSPITAL_CODE_LENGTH),
      createdAt: storage.getCurrentTime(),
      ...overrides,
    });
    const hospital = new TestHospital(storage, document);
    const { collections, department, room } = hospital;
    const { hospitalCodes } = getRootCollections(storage.database);
    const batch = storage.database
      .batch()
      .set(collections.hospital, document)
      .set(hospitalCodes.doc(document.code), { id: document.code, hospitalId: document.id })
      .set(collections.departments.doc(department.id), department);
    hospital.writeRoom(batch, room);
    for (const role of createBuiltInRoles(document.id)) {
      batch.set(collections.roles.doc(role.id), role);
    }
    for (const type of CHAIN_TYPES) hospital.writeChain(batch, type, DEFAULT_CHAINS[type]);
    await batch.commit();
    return hospital;
  }

  async addDepartment(overrides: Partial<Department> = {}): Promise<Department> {
    const department = this.buildDepartment(overrides);
    await this.collections.departments.doc(department.id).set(department);
    return department;
  }

  async addRoom(overrides: Partial<Room> = {}): Promise<Room> {
    const room = this.buildRoom(overrides);
    const batch = this.database.batch();
    this.writeRoom(batch, room);
    await batch.commit();
    return room;
  }

  async addRole(overrides: Partial<Role> = {}): Promise<Role> {
    const role = documents.buildRole({ id: createId('role'), hospitalId: this.id, ...overrides });
    await this.collections.roles.doc(role.id).set(role);
    return role;
  }

  async setChain(type: ChainType, steps: StepSettings[]): Promise<void> {
    const { chainSteps } = this.collections;
    const batch = this.database.batch();
    for (const step of await readQuery(chainSteps.where('callType', '==', type))) {
      if (step.order >= steps.length) batch.delete(chainSteps.doc(step.id));
    }
    this.writeChain(batch, type, steps);
    await batch.commit();
  }

  /** By default an active, on-shift nurse of the default department, with an online device. */
  async addStaff(options: StaffOptions = {}): Promise<TestStaff> {
    const { device = 'online', password, pin, ...overrides } = options;
    const login = overrides.login ?? createId('staff');
    const id = overrides.id ?? getStaffId(this.id, login);
    const token = `${id}-device`;
    const staff = documents.buildStaff({
      id,
      hospitalId: this.id,
      login,
      departmentIds: [this.department.id],
      pushTokens: device === 'none' ? [] : [token],
      hasPin: pin !== undefined,
      createdAt: this.getCurrentTime(),
      ...overrides,
    });
    await Promise.all([
      this.collections.staff.doc(id).set(staff),
      device !== 'none' &&
        this.addDevice({ id: token, staffId: id, ownerDepartmentIds: staff.departmentIds }, device),
      password !== undefined && this.setCredential('password', id, password),
      pin !== undefined && this.setCredential('pin', id, pin),
    ]);
    return { ...staff, token, caller: createStaffCaller(staff) };
  }

  /** By default an off-shift administrator of the default department, without a device. */
  addAdmin(options: StaffOptions = {}): Promise<TestStaff> {
    return this.addStaff({
      displayName: 'Helen Carter',
      roleIds: ['admin'],
      onShift: false,
      device: 'none',
      ...options,
    });
  }

  async addSharedPost(overrides: Partial<Device> = {}): Promise<TestSharedPost> {
    const device = await this.addDevice({
      id: createId('post'),
      staffId: null,
      sharedPost: true,
      name: 'Station desk',
      platform: 'web',
      departmentIds: [this.department.id],
      ...overrides,
    });
    const { id, grantedDepartmentIds } = device;
    await getPostGrants(this.collections).doc(id).set({ id, grantedDepartmentIds });
    return { ...device, caller: createSharedPostCaller(device) };
  }

  async addDevice(
    overrides: Partial<Device>,
    connection: 'online' | 'offline' = 'online',
  ): Promise<Device> {
    const now = this.getCurrentTime();
    const device = documents.buildDevice({
      id: createId('device'),
      hospitalId: this.id,
      ownerDepartmentIds: overrides.sharedPost ? [] : [this.department.id],
      lastSeen: connection === 'online' ? addYears(now, 1) : subDays(now, 1),
      createdAt: now,
      ...overrides,
    });
    await this.collections.devices.doc(device.id).set(device);
    return device;
  }

  /** Writes the document only: nobody is alerted and nothing escalates. */
  async addCall(overrides: Partial<Call> = {}): Promise<Call> {
    const call = documents.buildCall({
      id: createId('call'),
      hospitalId: this.id,
      roomId: this.room.id,
      departmentId: this.department.id,
      patientSessionId: createId('patient'),
      createdAt: this.getCurrentTime(),
      ...overrides,
    });
    await this.collections.calls.doc(call.id).set(call);
    return call;
  }

  async addRefusedCall(overrides: Partial<RefusedCall> = {}): Promise<RefusedCall> {
    const refusedCall = documents.buildRefusedCall({
      hospitalId: this.id,
      departmentId: this.department.id,
      ...overrides,
    });
    await getRefusedCalls(this.collections).doc(refusedCall.id).set(refusedCall);
    return refusedCall;
  }

  async addHelpRequest(overrides: Partial<HelpRequest> = {}): Promise<HelpRequest> {
    const helpRequest = documents.buildHelpRequest({
      id: createId('help'),
      hospitalId: this.id,
      departmentId: this.department.id,
      createdAt: this.getCurrentTime(),
      ...overrides,
    });
    await this.collections.helpRequests.doc(helpRequest.id).set(helpRequest);
    return helpRequest;
  }

  async setCredential(kind: 'password' | 'pin' | 'recovery', ownerId: string, secret: string) {
    await getCredentialReference(this.collections, kind, ownerId).set(await getCredential(secret));
  }

  readCall(callId: string): Promise<Call> {
    return readRequiredDocument(this.collections.calls.doc(callId));
  }

  readStaff(staffId: string): Promise<Staff> {
    return readRequiredDocument(this.collections.staff.doc(staffId));
  }

  readLogEntries(): Promise<LogEntry[]> {
    return readQuery(this.collections.logEntries.orderBy('at'));
  }

  private writeRoom(batch: WriteBatch, room: Room): void {
    const { roomCodes } = getRootCollections(this.database);
    batch.set(this.collections.rooms.doc(room.id), room);
    batch.set(roomCodes.doc(room.roomCode), {
      id: room.roomCode,
      hospitalId: this.id,
      roomId: room.id,
    });
  }

  private writeChain(batch: WriteBatch, type: ChainType, steps: StepSettings[]): void {
    for (const step of createChainSteps(this.id, type, steps)) {
      batch.set(this.collections.chainSteps.doc(step.id), step);
    }
  }

  private buildDepartment(overrides: Partial<Department>): Department {
    return documents.buildDepartment({
      id: createId('department'),
      hospitalId: this.id,
      ...overrides,
    });
  }

  private buildRoom(overrides: Partial<Room>): Room {
    return documents.buildRoom({
      id: createId('room'),
      departmentId: this.department.id,
      roomCode: generateCode(ROOM_CODE_LENGTH),
      ...overrides,
    });
  }
}
