import { addEnglishCatalog } from '../../i18n/englishCatalog';
import { i18n } from '../../i18n/language';
import type { RoomSheet } from './roomSheet';
import { buildRoomSheetHtml } from './roomSheetHtml';

const SHEET: RoomSheet = {
  hospitalName: 'Riverside',
  departmentName: 'Cardiology',
  roomLabel: '204 B',
  roomCode: 'ABCDE FGH23',
  url: 'https://wardlight.example/r/ABCDEFGH23',
  stationPhone: '4455',
};

beforeAll(addEnglishCatalog);

test.each(['hospitalName', 'departmentName', 'roomLabel', 'stationPhone'])(
  'escapes %s',
  async (field) => {
    const html = await buildRoomSheetHtml([{ ...SHEET, [field]: '"><img src=x>' }], 'en', i18n.t);

    expect(html).not.toContain('<img');
    expect(html).toContain('&quot;&gt;&lt;img src=x&gt;');
  },
);

test('prints the room code and the address for a phone without a camera', async () => {
  const html = await buildRoomSheetHtml([SHEET], 'en', i18n.t);

  expect(html).toContain(SHEET.roomCode);
  expect(html).toContain(SHEET.url);
});

test('lays out an Arabic sheet from right to left', async () => {
  expect(await buildRoomSheetHtml([SHEET], 'ar', i18n.t)).toContain('<html lang="ar" dir="rtl">');
});

test('separates the rooms by blank pages for a double-sided print', async () => {
  const html = await buildRoomSheetHtml([SHEET, SHEET], 'en', i18n.t, { isDoubleSided: true });

  expect(html.match(/<section|class="blank"/g)).toEqual(['<section', 'class="blank"', '<section']);
});
