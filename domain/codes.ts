/** Upper-case letters and digits without the look-alikes 0, O, 1, I and L. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const HOSPITAL_CODE_LENGTH = 6;
export const ROOM_CODE_LENGTH = 10;

/** Removes the letter case, spaces and hyphens that people add when they type a code. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

export function isValidCode(code: string, length: number): boolean {
  return (
    code.length === length && [...code].every((character) => CODE_ALPHABET.includes(character))
  );
}

/** The path is printed in QR codes on hospital walls, so it must never change. */
export function buildRoomUrl(webOrigin: string, roomCode: string): string {
  return `${webOrigin}/r/${roomCode}`;
}
