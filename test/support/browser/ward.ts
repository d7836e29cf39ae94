import type { Room } from '../../../domain/model/hospital';
import type { TestHospital } from '../TestHospital';

/** Adds four beds to each bay, as "501 A" to "501 D". */
export function addBays(
  hospital: TestHospital,
  { firstBay, bayCount }: { firstBay: number; bayCount: number },
  departmentId = hospital.department.id,
): Promise<Room[]> {
  const labels = Array.from({ length: bayCount * 4 }, (_, index) => {
    return `${firstBay + Math.floor(index / 4)} ${'ABCD'[index % 4]}`;
  });
  return Promise.all(labels.map((label) => hospital.addRoom({ label, departmentId })));
}
