import type { ErrorCode, ErrorParams, RequestError } from '../../../domain/errors';
import type { DocumentSchema } from '../../../domain/model/document';

/** Each has its own Firebase app and sign-in, so a room link never replaces a member's session. */
export type Identity = 'patient' | 'member';

export interface SignedInUser {
  uid: string;
  getClaims(): Promise<Record<string, unknown>>;
}

export interface ErrorDetails {
  code: ErrorCode;
  params: ErrorParams;
  currentValues: Record<string, unknown>;
}

type Field<Model> = keyof Model & string;
type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

/** A document's path, and the schema that parses it when it is read. */
export interface DocumentRef<Model> {
  path: string;
  schema: DocumentSchema<Model>;
}

/** Queries are plain data, so the Firestore SDK can load after the first screen. */
export interface QuerySpec<Model> extends DocumentRef<Model> {
  where?: [field: Field<Model>, operator: Operator, value: unknown][];
  orderBy?: [field: Field<Model>, direction: 'asc' | 'desc'][];
  /** One value for each `orderBy` field. */
  startAfter?: unknown[];
  limit?: number;
}

/**
 * Receives only data that the server has confirmed, never the SDK's offline cache. A query reports
 * its valid documents and then an InvalidDataError for any other, so one cannot hide the rest.
 */
export interface Observer<Data> {
  onData(data: Data): void;
  onError(error: RequestError): void;
}

export type Unsubscribe = () => void;

/** As a value in `updateDocument`, stands for the server's commit time. */
export const SERVER_TIME = Symbol('SERVER_TIME');

export type DocumentChanges<Model> = { [Name in keyof Model]?: Model[Name] | typeof SERVER_TIME };
