import type { ErrorCode, ErrorParams, RequestError } from '../../../domain/errors';

/** Each has its own Firebase app and sign-in, so a room link never replaces a member's session. */
export type Identity = 'patient' | 'member';

export interface SignedInUser {
  uid: string;
  getClaims(): Promise<Record<string, unknown>>;
}

export interface ErrorDetails {
  code: ErrorCode;
  params: ErrorParams;
}

type Field<Model> = keyof Model & string;
type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

/** Queries are plain data, so the Firestore SDK can load after the first screen. */
export interface QuerySpec<Model> {
  path: string;
  where?: [field: Field<Model>, operator: Operator, value: unknown][];
  orderBy?: [field: Field<Model>, direction: 'asc' | 'desc'][];
  /** One value for each `orderBy` field. */
  startAfter?: unknown[];
  limit?: number;
}

/** Receives only data that the server has confirmed, never the SDK's offline cache. */
export interface Observer<Data> {
  onData(data: Data): void;
  onError(error: RequestError): void;
}

export type Unsubscribe = () => void;

/** As a value in `updateDocument`, stands for the server's commit time. */
export const SERVER_TIME = Symbol('SERVER_TIME');

export type DocumentChanges<Model> = { [Name in keyof Model]?: Model[Name] | typeof SERVER_TIME };
