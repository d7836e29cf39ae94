import { createPatientCaller } from '../../dev/callers';
import type { Room } from '../../domain/model/hospital';
import type { Caller } from '../../functions/src/core/operations';
import type { TestServer } from './testServer';

/** Binds a device to `room`, and returns the caller that its token identifies. */
export async function bindBedsideDevice(
  server: Pick<TestServer, 'sendRequest'>,
  staffCaller: Caller,
  { roomCode }: Room,
) {
  const { deviceId } = await server.sendRequest(staffCaller, 'createBedsideDevice', {
    roomCode,
    platform: 'android',
  });
  return { ...createPatientCaller(deviceId), bedsideHospitalId: staffCaller.hospitalId };
}
