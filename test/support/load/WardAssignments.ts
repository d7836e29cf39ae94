import { Mutex } from 'es-toolkit';
import type { SendRequest } from '../../../dev/operations';
import type { ListeningClient } from './ListeningClient';
import type { Ward } from './loadHospital';
import { sendValidRequest, type Transport } from './requests';

/** Who has which bed of one ward, according to the saves that the server has confirmed. */
export class WardAssignments {
  private readonly assigneeIds = new Map<string, string>();
  /** A save replaces all of a person's beds, so it must start from the previous save's result. */
  private readonly saveLock = new Mutex();

  private constructor(private readonly departmentId: string) {}

  /** The nurses take the beds in turn, and every fifth bed stays unassigned. */
  static async create(sendRequest: SendRequest, ward: Ward): Promise<WardAssignments> {
    const departmentId = ward.department.id;
    const assignments = new WardAssignments(departmentId);
    for (const [nurseIndex, { id: staffId, caller }] of ward.nursesOnShift.entries()) {
      const roomIds = ward.rooms.filter((_room, bed) => bed % 5 === nurseIndex).map(({ id }) => id);
      await sendRequest(caller, 'saveAssignments', {
        departmentId,
        assignments: [{ staffId, roomIds }],
      });
      for (const roomId of roomIds) assignments.assigneeIds.set(roomId, staffId);
    }
    return assignments;
  }

  getAssigneeId(roomId: string): string | null {
    return this.assigneeIds.get(roomId) ?? null;
  }

  /** `nurse` adds the bed to her own, which takes it from whoever had it. */
  async takeOverRoom(transport: Transport, nurse: ListeningClient, roomId: string): Promise<void> {
    const staffId = nurse.staff.id;
    await this.saveLock.acquire();
    try {
      const ownIds = [...this.assigneeIds.keys()].filter(
        (id) => this.getAssigneeId(id) === staffId,
      );
      const input = {
        departmentId: this.departmentId,
        assignments: [{ staffId, roomIds: [...ownIds, roomId] }],
      };
      await sendValidRequest(transport, nurse, 'saveAssignments', input);
      this.assigneeIds.set(roomId, staffId);
    } finally {
      this.saveLock.release();
    }
  }
}
