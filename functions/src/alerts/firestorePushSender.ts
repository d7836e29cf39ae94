import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { alertSchema, type Alert } from '../../../domain/model/alert';
import type { ServerPushSender } from '../../../domain/pushSender';
import {
  getCollection,
  getHospitalCollections,
  type HospitalCollections,
} from '../core/collections';

export function getDeviceAlerts({ devices }: HospitalCollections, token: string) {
  return getCollection(devices.doc(token), 'alerts', alertSchema);
}

/** Delivers an alert by writing it under the device's document, where the device listens. */
export function createFirestorePushSender(
  database: Firestore,
  hospitalId: string,
  getCurrentTime: () => Date = () => new Date(),
): ServerPushSender {
  const collections = getHospitalCollections(database, hospitalId);

  /** Resolves to false, having written nothing, if one of the devices already has the alert. */
  async function createAlerts(tokens: string[], alert: Alert): Promise<boolean> {
    const batch = database.batch();
    for (const token of tokens) {
      batch.create(getDeviceAlerts(collections, token).doc(alert.id), alert);
    }
    try {
      await batch.commit();
      return true;
    } catch (error) {
      if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return false;
      throw error;
    }
  }

  async function listTokensWithoutAlert(tokens: string[], alertId: string): Promise<string[]> {
    const references = tokens.map((token) => getDeviceAlerts(collections, token).doc(alertId));
    const snapshots = await database.getAll(...references);
    return tokens.filter((_token, index) => !snapshots[index]?.exists);
  }

  return {
    // The caller stores the device under this id, in one commit with Staff.pushTokens.
    register: async () => collections.devices.doc().id,

    async send(tokens, payload) {
      const alert: Alert = {
        ...payload,
        id: payload.alertId,
        hospitalId,
        createdAt: getCurrentTime(),
        acknowledgedAt: null,
      };
      if (await createAlerts(tokens, alert)) return;
      // A retry after a timeout finds every alert, and must not add a commit for each device.
      const missingTokens = await listTokensWithoutAlert(tokens, alert.id);
      await Promise.all(missingTokens.map((token) => createAlerts([token], alert)));
    },
  };
}
