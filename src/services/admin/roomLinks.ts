import { buildRoomUrl } from '../../../domain/codes';
import type { Room } from '../../../domain/model/hospital';
import { getAppServices } from '../appServices';

export function getRoomUrl({ roomCode }: Pick<Room, 'roomCode'>): string {
  return buildRoomUrl(getAppServices().settings.webOrigin, roomCode);
}
