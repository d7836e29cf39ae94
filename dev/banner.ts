import QRCode from 'qrcode';
import { buildRoomUrl } from '../domain/codes';
import type { Room } from '../domain/model/hospital';
import {
  DEMO_ADMIN,
  DEMO_HOSPITAL_CODE,
  DEMO_PASSWORD,
  DEMO_PIN,
  DEMO_STAFF,
} from './seed/demoData';

export async function formatDemoHospital(webOrigin: string, room: Room): Promise<string> {
  const roomUrl = buildRoomUrl(webOrigin, room.roomCode);
  return [
    `Patient:     ${roomUrl} (room ${room.label})`,
    '',
    await QRCode.toString(roomUrl, { type: 'terminal', small: true }),
    `Hospital code ${DEMO_HOSPITAL_CODE}, password ${DEMO_PASSWORD}, shared-post PIN ${DEMO_PIN}`,
    ...[DEMO_ADMIN, ...DEMO_STAFF].map(({ login, displayName, role, departmentNames }) =>
      `  ${login.padEnd(7)}${displayName.padEnd(16)}${role.padEnd(20)}${departmentNames.join(', ')}`.trimEnd(),
    ),
    'Everyone also has a simulated phone, which answers only the sample calls.',
    'One browser profile holds one staff sign-in: use a private window for a second person.',
  ].join('\n');
}
