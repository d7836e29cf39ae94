import type { Auth } from 'firebase-admin/auth';
import { deleteApp, type FirebaseApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { getEmulatorPorts, LOOPBACK_HOST } from '../../../scripts/lib/emulatorSettings';
import { buildOpenCallQueries } from '../../../src/services/calls/openCallQueries';
import { signInCaller } from '../browser/signIn';
import type { TestStaff } from '../TestHospital';

/** A staff phone without its screen: the client SDK, listening for calls and alerts. */
export class ListeningClient {
  /** Each arrival, with its `performance.now()` time. A duplicate appears twice. */
  readonly receivedAlerts: { alertId: string; callId: string; receivedAtMs: number }[] = [];
  private readonly openCallCounts = new Map<Query, number>();
  private readonly firestore: Firestore;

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

  disconnect(): Promise<void> {
    return disableNetwork(this.firestore);
  }

  reconnect(): Promise<void> {
    return enableNetwork(this.firestore);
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
