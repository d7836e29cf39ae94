import { buildDepartment } from '../../test/support/documents';
import { DEFAULT_CHAINS, type ChainTarget } from '../model/chain';
import { buildDepartmentChain, replaceFirstStepTargets } from './callChain';

function buildStep(afterSeconds: number, ...targets: ChainTarget[]) {
  return { afterSeconds, targets, loud: false, repeatEverySeconds: null };
}

test('roles that receive emergencies do not join a regular chain', () => {
  const chain = buildDepartmentChain(
    { callType: 'regular', hospitalSteps: [], emergencyRoleIds: ['resus'] },
    buildDepartment(),
  );
  expect(chain).toEqual(DEFAULT_CHAINS.regular);
});

test("roles that receive emergencies join a department's own emergency chain", () => {
  const chain = buildDepartmentChain(
    { callType: 'emergency', hospitalSteps: [], emergencyRoleIds: ['resus'] },
    { chains: { emergency: [buildStep(0, 'head_nurse')], regular: null } },
  );
  expect(chain).toEqual([buildStep(0, 'head_nurse', 'role:resus')]);
});

test("the targets that a reason's role displaces join step 2", () => {
  const steps = [buildStep(0, 'department_nurses'), buildStep(90, 'head_nurse')];
  expect(replaceFirstStepTargets(steps, 'role:carer')).toEqual([
    buildStep(0, 'role:carer'),
    buildStep(90, 'head_nurse', 'department_nurses'),
  ]);
});

test('in a chain of one step, they ring at its first repeat', () => {
  expect(replaceFirstStepTargets([buildStep(0, 'department_nurses')], 'role:carer')).toEqual([
    buildStep(0, 'role:carer'),
    buildStep(60, 'department_nurses'),
  ]);
});
