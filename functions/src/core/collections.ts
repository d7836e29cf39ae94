import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
} from 'firebase-admin/firestore';
import { RequestError } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import type { ChainStep } from '../../../domain/model/chain';
import type { Device } from '../../../domain/model/device';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import type {
  Department,
  Hospital,
  HospitalCodeEntry,
  Room,
  RoomCodeEntry,
} from '../../../domain/model/hospital';
import type { LogEntry } from '../../../domain/model/logEntry';
import type { Role, Staff } from '../../../domain/model/staff';
import { convertTimestamps } from '../../../domain/timestamps';

function createConverter<Model>(): FirestoreDataConverter<Model> {
  return {
    toFirestore: (model: unknown) => model as DocumentData,
    fromFirestore: (snapshot) => convertTimestamps(snapshot.data()) as Model,
  };
}

export function getCollection<Model>(
  parent: Pick<Firestore, 'collection'>,
  name: string,
): CollectionReference<Model> {
  return parent.collection(name).withConverter(createConverter<Model>());
}

export function getCollectionGroup<Model>(database: Firestore, name: string): Query<Model> {
  return database.collectionGroup(name).withConverter(createConverter<Model>());
}

export function getRootCollections(database: Firestore) {
  return {
    hospitals: getCollection<Hospital>(database, 'hospitals'),
    hospitalCodes: getCollection<HospitalCodeEntry>(database, 'hospitalCodes'),
    roomCodes: getCollection<RoomCodeEntry>(database, 'roomCodes'),
  };
}

/** The collections that several features use. A feature opens its own with `getCollection`. */
export function getHospitalCollections(database: Firestore, hospitalId: string) {
  const hospital = getRootCollections(database).hospitals.doc(hospitalId);
  return {
    hospital,
    departments: getCollection<Department>(hospital, 'departments'),
    rooms: getCollection<Room>(hospital, 'rooms'),
    staff: getCollection<Staff>(hospital, 'staff'),
    roles: getCollection<Role>(hospital, 'roles'),
    chainSteps: getCollection<ChainStep>(hospital, 'chainSteps'),
    calls: getCollection<Call>(hospital, 'calls'),
    helpRequests: getCollection<HelpRequest>(hospital, 'helpRequests'),
    devices: getCollection<Device>(hospital, 'devices'),
    logEntries: getCollection<LogEntry>(hospital, 'logEntries'),
  };
}

export type HospitalCollections = ReturnType<typeof getHospitalCollections>;

export async function readDocument<Model>(
  reference: DocumentReference<Model>,
): Promise<Model | undefined> {
  return (await reference.get()).data();
}

export function requireFound<Model>(
  model: Model | undefined,
  reference: DocumentReference<Model>,
): Model {
  if (model === undefined)
    throw new RequestError('not_found', `Document ${reference.path} does not exist`);
  return model;
}

export async function readRequiredDocument<Model>(
  reference: DocumentReference<Model>,
): Promise<Model> {
  return requireFound(await readDocument(reference), reference);
}

export async function readQuery<Model>(query: Query<Model>): Promise<Model[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}
