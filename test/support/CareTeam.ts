import type { ReasonKey } from '../../domain/model/call';
import type { BreakMinutes } from '../../domain/requests/careTeams';
import { CallScenario } from './CallScenario';
import type { StaffOptions, TestStaff } from './TestHospital';

/** A ward with the preset: `anna` has the bed, beside nurse `ben`, a head nurse and an on-call doctor. */
export class CareTeam {
  private constructor(
    readonly scenario: CallScenario,
    readonly anna: TestStaff,
    readonly ben: TestStaff,
    readonly head: TestStaff,
  ) {}

  static async create(annaOptions: StaffOptions = {}): Promise<CareTeam> {
    const scenario = await CallScenario.create();
    const [anna, ben, head] = await Promise.all([
      scenario.addStaff('anna', annaOptions),
      scenario.addStaff('ben'),
      scenario.addStaff('head', { roleIds: ['head_nurse'] }),
      scenario.addStaff('doctor', { roleIds: ['on_call_doctor'] }),
    ]);
    const team = new CareTeam(scenario, anna, ben, head);
    const input = { departmentId: team.departmentId, preset: 'assigned_nurse_first' } as const;
    await scenario.server.sendRequest(head.caller, 'applyChainPreset', input);
    await team.assignRooms(anna, [scenario.hospital.room.id]);
    return team;
  }

  get departmentId(): string {
    return this.scenario.hospital.department.id;
  }

  assignRooms({ id: staffId }: TestStaff, roomIds: string[], actor = this.head) {
    const input = { departmentId: this.departmentId, assignments: [{ staffId, roomIds }] };
    return this.scenario.server.sendRequest(actor.caller, 'saveAssignments', input);
  }

  setReasonRole(reasonKey: ReasonKey, roleId: string | null) {
    const input = { departmentId: this.departmentId, reasonKey, roleId };
    return this.scenario.server.sendRequest(this.head.caller, 'setReasonRole', input);
  }

  startBreak({ caller }: TestStaff, minutes: BreakMinutes = 15) {
    return this.scenario.server.sendRequest(caller, 'startBreak', { minutes });
  }

  setShift({ caller }: TestStaff, onShift: boolean) {
    return this.scenario.server.sendRequest(caller, 'setShift', { onShift });
  }

  /** Creates a regular call, and drops its first alerts. */
  async startCall(): Promise<string> {
    const callId = await this.scenario.createCall();
    this.scenario.takeAlerts();
    return callId;
  }
}
