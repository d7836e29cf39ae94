import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { RequestError } from '../../../domain/errors';
import { callSchema } from '../../../domain/model/call';
import { chainStepSchema } from '../../../domain/model/chain';
import { deviceSchema } from '../../../domain/model/device';
import {
  InvalidDocumentError,
  parseDocument,
  type DocumentSchema,
} from '../../../domain/model/document';
import { helpRequestSchema } from '../../../domain/model/helpRequest';
import {
  departmentSchema,
  hospitalSchema,
  hospitalCodeEntrySchema,
  roomSchema,
  roomCodeEntrySchema,
} from '../../../domain/model/hospital';
import { logEntrySchema } from '../../../domain/model/logEntry';
import { roleSchema, staffSchema } from '../../../domain/model/staff';

function createConverter<Model>(schema: DocumentSchema<Model>): FirestoreDataConverter<Model> {
  return {
    toFirestore: (model: unknown) => model as DocumentData,
    fromFirestore: (snapshot) => parseDocument(schema, snapshot.data(), snapshot.ref.path),
  };
}

export function getCollection<Model>(
  parent: Pick<Firestore, 'collection'>,
  name: string,
  schema: DocumentSchema<Model>,
): CollectionReference<Model> {
  return parent.collection(name).withConverter(createConverter(schema));
}

export function getCollectionGroup<Model>(
  database: Firestore,
  name: string,
  schema: DocumentSchema<Model>,
): Query<Model> {
  return database.collectionGroup(name).withConverter(createConverter(schema));
}

export function getRootCollections(database: Firestore) {
  return {
    hospitals: getCollection(database, 'hospitals', hospitalSchema),
    hospitalCodes: getCollection(database, 'hospitalCodes', hospitalCodeEntrySchema),
    roomCodes: getCollection(database, 'roomCodes', roomCodeEntrySchema),
  };
}

/** The collections that several features use. A feature opens its own with `getCollection`. */
export function getHospitalCollections(database: Firestore, hospitalId: string) {
  const hospital = getRootCollections(database).hospitals.doc(hospitalId);
  return {
    hospital,
    departments: getCollection(hospital, 'departments', departmentSchema),
    rooms: getCollection(hospital, 'rooms', roomSchema),
    staff: getCollection(hospital, 'staff', staffSchema),
    roles: getCollection(hospital, 'roles', roleSchema),
    chainSteps: getCollection(hospital, 'chainSteps', chainStepSchema),
    calls: getCollection(hospital, 'calls', callSchema),
    helpRequests: getCollection(hospital, 'helpRequests', helpRequestSchema),
    devices: getCollection(hospital, 'devices', deviceSchema),
    logEntries: getCollection(hospital, 'logEntries', logEntrySchema),
  };
}

export type HospitalCollections = ReturnType<typeof getHospitalCollections>;

export async function readDocument<Model>(
  reference: DocumentReference<Model>,
): Promise<Model | undefined> {
  return (await reference.get()).data();
}

export function requireDocument<Model>(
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
  return requireDocument(await readDocument(reference), reference);
}

/** Rejects if any match is invalid, so that a check such as "no call is open" cannot pass wrongly. */
export async function readQuery<Model>(query: Query<Model>): Promise<Model[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Logs an `InvalidDocumentError` and rethrows any other error. */
export function reportInvalidDocument(error: unknown): undefined {
  if (!(error instanceof InvalidDocumentError)) throw error;
  logger.error(error);
}

/** Omits missing documents, and logs and omits invalid ones. */
export function parseValidDocuments<Model>(snapshots: { data(): Model | undefined }[]): Model[] {
  return snapshots.flatMap((snapshot) => {
    try {
      return snapshot.data() ?? [];
    } catch (error) {
      return reportInvalidDocument(error) ?? [];
    }
  });
}

/** For alerts and jobs, where one invalid document must not block the others. */
export async function readValidDocuments<Model>(query: Query<Model>): Promise<Model[]> {
  return parseValidDocuments((await query.get()).docs);
}
