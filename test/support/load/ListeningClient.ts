import { Mutex, retry } from 'es-toolkit';
import type { Auth } from 'firebase-admin/auth';
import { deleteApp, type FirebaseApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  disableNetwork,
  doc as getReference,
  enableNetwork,
  getFirestore,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { STATUS_TIME_FIELDS } from '../../../domain/calls/status';
import type { CallStatus } from '../../../domain/model/call';
import { getEmulatorPorts, LOOPBACK_HOST } from '../../../scripts/lib/emulatorSettings';
import { buildOpenCallQueries } from '../../../src/services/calls/openCallQueries';
import { signInCaller } from '../browser/signIn';
import type { TestStaff } from '../TestHospital';

const MAX_LOCK_RETRY_COUNT = 10;

/**
 * The emulator's rules wait for a lock on each document that they read. If a slow commit holds it,
 * as a save of assignments does on a staff record, the emulator denies the write with this text.
 */
function isRuleLockTimeout(error: unknown): boolean {
  return String(error).includes('Service call error. Function: [get]');
}

/** A staff phone without its screen: the client SDK, under the rules. */
export class ListeningClient {
  /** Each arrival, with its `performance.now()` time. A duplicate appears twice. */
  readonly receivedAlerts: { alertId: string; callId: string; receivedAtMs: number }[] = [];
  private readonly openCallCounts = new Map<Query, number>();
  private readonly firestore: Firestore;
  private readonly connection = new Mutex();

  private constructor(
    readonly staff: TestStaff,
    readonly idToken: string,
    private readonly app: FirebaseApp,
  ) {
    this.firestore = getFirestore(app);
    connectFirestoreEmulator(this.firestore, LOOPBACK_HOST, getEmulatorPorts('browser').firestore);
  }

  /** Resolves once the client listens for its alerts. */
  static async start(adminAuth: Auth, staff: TestStaff): Promise<ListeningClient> {
    const { app, user } = await signInCaller(adminAuth, staff.caller);
    const client = new ListeningClient(staff, await user.getIdToken(), app);
    await client.listenToAlerts();
    return client;
  }

  async listenToCalls(): Promise<void> {
    for (const spec of buildOpenCallQueries({ ...this.staff, staffId: null })) {
      const filters = (spec.where ?? []).map((filter) => where(...filter));
      const calls = query(collection(this.firestore, spec.path), ...filters);
      await this.listen(calls, ({ size }) => this.openCallCounts.set(calls, size));
    }
  }

  hasOpenCalls(): boolean {
    return [...this.openCallCounts.values()].some((count) => count > 0);
  }

  /** The holder's own write, as in callActions.ts. A disconnected client waits for its connection. */
  async writeHolderStatus(callId: string, status: CallStatus): Promise<void> {
    await this.connection.acquire();
    this.connection.release();
    const path = `hospitals/${this.staff.hospitalId}/calls/${callId}`;
    const writeStatus = () =>
      runTransaction(this.firestore, async (transaction) => {
        transaction.update(getReference(this.firestore, path), {
          status,
          statusActorId: this.staff.id,
          statusChangedAt: serverTimestamp(),
          [STATUS_TIME_FIELDS[status]]: serverTimestamp(),
        });
      });
    await retry(writeStatus, { retries: MAX_LOCK_RETRY_COUNT, shouldRetry: isRuleLockTimeout });
  }

  async disconnect(): Promise<void> {
    await this.connection.acquire();
    await disableNetwork(this.firestore);
  }

  async reconnect(): Promise<void> {
    await enableNetwork(this.firestore);
    this.connection.release();
  }

  /**
   * Under concurrent commits the emulator sometimes corrupts a gRPC listen stream, which then stalls
   * or backs off for up to 90 s. The app's connection monitor restarts such a stream in this way.
   */
  async restartStream(): Promise<void> {
    await this.disconnect();
    await this.reconnect();
  }

  close(): Promise<void> {
    return deleteApp(this.app);
  }

  private listen(target: Query, onData: (snapshot: QuerySnapshot) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const handleSnapshot = (snapshot: QuerySnapshot) => {
        onData(snapshot);
        resolve();
      };
      onSnapshot(target, handleSnapshot, reject);
    });
  }

  private listenToAlerts(): Promise<void> {
    const { hospitalId, token } = this.staff;
    const alerts = collection(this.firestore, `hospitals/${hospitalId}/devices/${token}/alerts`);
    return this.listen(query(alerts, orderBy('createdAt', 'desc')), (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type !== 'added' || doc.get('kind') !== 'call') continue;
        const callId = String(doc.get('callId'));
        this.receivedAlerts.push({ alertId: doc.id, callId, receivedAtMs: performance.now() });
      }
    });
  }
}
