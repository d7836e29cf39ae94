import type { Room } from '../../domain/model/hospital';
import {
  getHospitalCollections,
  readDocument,
  readQuery,
} from '../../functions/src/core/collections';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { DEMO_HOSPITAL_ID } from './demoData';
import { seedDemoHospital } from './seedDemoHospital';
import { seedWardActivity } from './seedWardActivity';

/** Creates the demo hospital unless it exists. Returns its first room, if it still has one. */
export async function openDemoHospital(
  dependencies: ServerDependencies,
): Promise<Room | undefined> {
  const collections = getHospitalCollections(dependencies.database, DEMO_HOSPITAL_ID);
  if ((await readDocument(collections.hospital)) === undefined) {
    await seedDemoHospital(dependencies);
    await seedWardActivity(dependencies);
  }
  const [room] = await readQuery(collections.rooms.orderBy('label').limit(1));
  return room;
}
