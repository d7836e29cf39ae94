import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import {
  buildCall,
  buildDepartment,
  buildHelpRequest,
  buildStaff,
} from '../../test/support/documents';
import { TEST_START_TIME } from '../../test/support/TestClock';
import type { Call } from '../model/call';
import { DEFAULT_CHAINS, PRESET_CHAINS, type ChainType, type StepSettings } from '../model/chain';
import { buildCallChain } from './callChain';
import { finalizeCall } from './callUpdate';
import { continueChain, startChain } from './chainAlerts';
import { selectRecipients } from './recipients';
import { listRoundDeclinerIds } from './rounds';
import { applyDecline } from './staffActions';
import type { StaffDirectory } from './staffDirectory';

const DEPARTMENT_ID = 'department-1';
const ASSIGNMENT = { departmentId: DEPARTMENT_ID, roomIds: ['room-1'], endedAt: null };

const rareFlagArbitrary = fc.constantFrom(false, false, false, true);
const chainArbitrary: fc.Arbitrary<StepSettings[]> = fc.oneof(
  fc.constantFrom<StepSettings[]>(DEFAULT_CHAINS.regular, PRESET_CHAINS.assigned_nurse_first),
  fc
    .array(fc.constantFrom('assigned_nurse', 'department_nurses', 'head_nurse', 'role:other'), {
      minLength: 1,
      maxLength: 3,
    })
    .map((targets) =>
      targets.map((target, index) => ({
        afterSeconds: index * 60,
        targets: [target],
        loud: false,
        repeatEverySeconds: null,
      })),
    ),
);
const wardArbitrary = fc.record({
  people: fc.array(
    fc.record({
      roleId: fc.constantFrom('nurse', 'nurse', 'head_nurse', 'on_call_doctor', 'other'),
      isOffShift: rareFlagArbitrary,
      isOffline: rareFlagArbitrary,
      isOnBreak: rareFlagArbitrary,
      isAtCritical: rareFlagArbitrary,
    }),
    { minLength: 1, maxLength: 6 },
  ),
  assigneeIndex: fc.nat(6),
  reasonRoleId: fc.constantFrom(undefined, 'other', 'head_nurse'),
  chain: chainArbitrary,
});
type Ward = typeof wardArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A number picks the ringing person who declines, and null runs the next timer. */
const actionsArbitrary = fc.array(fc.option(fc.nat(), { freq: 3 }), { maxLength: 10 });

function createDirectory({ people, assigneeIndex }: Ward) {
  const staff = people.map((person, index) => ({
    ...person,
    ...buildStaff({
      id: `staff-${index}`,
      roleIds: [person.roleId],
      onShift: !person.isOffShift,
      bedAssignments: index === assigneeIndex ? [ASSIGNMENT] : [],
      breakEndsAt: person.isOnBreak ? addMinutes(TEST_START_TIME, 30) : null,
    }),
  }));
  const staffOnShift = staff.filter(({ onShift }) => onShift);
  const hasOnlineDevice = async (members: { id: string }[]) =>
    staff.some(({ id, isOffline }) => !isOffline && members.some((member) => member.id === id));
  const directory: StaffDirectory = {
    departmentId: DEPARTMENT_ID,
    now: TEST_START_TIME,
    listDepartmentStaffOnShift: async () => staffOnShift,
    listOnCallDoctorsOnShift: async () =>
      staffOnShift.filter(({ roleId }) => roleId === 'on_call_doctor'),
    listDepartmentStaff: async () => staff,
    listHospitalStaff: async () => staff,
    findStaff: async (staffId) => staff.find(({ id }) => id === staffId),
    hasOnlineDevice,
    hasOnlinePersonalDevice: hasOnlineDevice,
    listCriticalRequests: async () =>
      staff
        .filter(({ isAtCritical }) => isAtCritical)
        .map(({ id }) => buildHelpRequest({ level: 'critical_all', fromStaffId: id })),
  };
  return { directory, staff, reachableStaff: staffOnShift.filter(({ isOffline }) => !isOffline) };
}

/** The call after its first alert and after each action. */
async function listCallStates(ward: Ward, callType: ChainType, actions: (number | null)[]) {
  const { directory, staff } = createDirectory(ward);
  const department = buildDepartment({
    chains: { emergency: null, regular: ward.chain },
    reasonRoleIds: { water: ward.reasonRoleId },
  });
  const sources = { callType, hospitalSteps: [], emergencyRoleIds: [] };
  const chain = await buildCallChain(sources, { department, reasonKey: 'water' }, directory);
  let now = TEST_START_TIME;
  let call = finalizeCall(await startChain(buildCall({ type: callType }), chain, directory, now));
  const states: Call[] = [call];
  for (const action of actions) {
    const ringingStaff = staff.filter(({ id }) => call.ringingStaffIds.includes(id));
    const decliner = action === null ? undefined : ringingStaff[action % ringingStaff.length];
    if (decliner === undefined) now = call.chainDueAt ?? now;
    call = finalizeCall(
      await (decliner
        ? applyDecline(call, { staff: decliner, alertedAt: now }, directory, now)
        : continueChain(call, directory, now)),
    );
    states.push(call);
  }
  return states;
}

test('a call rings someone reachable for as long as its chain has one who has not declined', async () => {
  const property = fc.asyncProperty(wardArbitrary, actionsArbitrary, async (ward, actions) => {
    const { reachableStaff } = createDirectory(ward);
    const targets = ward.chain.flatMap((step) => step.targets);
    const chainStaff = selectRecipients(reachableStaff, targets, DEPARTMENT_ID);
    for (const call of await listCallStates(ward, 'regular', actions)) {
      if (chainStaff.every(({ id }) => listRoundDeclinerIds(call).includes(id))) continue;
      expect(reachableStaff.filter(({ id }) => call.ringingStaffIds.includes(id))).not.toEqual([]);
    }
  });
  await fc.assert(property, { numRuns: 2000 });
});

test('an emergency runs the same with and without assignments, breaks and reason roles', async () => {
  const property = fc.asyncProperty(wardArbitrary, actionsArbitrary, async (ward, actions) => {
    const people = ward.people.map((person) => ({ ...person, isOnBreak: false }));
    const plainWard = {
      people,
      assigneeIndex: -1,
      reasonRoleId: undefined,
      chain: DEFAULT_CHAINS.regular,
    };
    expect(await listCallStates(ward, 'emergency', actions)).toEqual(
      await listCallStates(plainWard, 'emergency', actions),
    );
  });
  await fc.assert(property, { numRuns: 300 });
});
