import { addEnglishCatalog } from '../../i18n/englishCatalog';
import { i18n } from '../../i18n/language';
import spanishCatalog from '../../i18n/locales/es.json';
import { createSheetLayout, type RoomSheet, type SheetLayout } from './roomSheet';
import { buildRoomSheetHtml } from './roomSheetHtml';
import { DEFAULT_SHEET_OPTIONS, type SheetOptions } from './sheetOptions';

const SHEET: RoomSheet = {
  hospitalName: 'Riverside',
  departmentName: 'Cardiology',
  roomLabel: '204 B',
  roomCode: 'ABCDE FGH23',
  url: 'https://wardlight.example/r/ABCDEFGH23',
  stationPhone: '4455',
};

function buildLayout(
  options: Partial<SheetOptions> = {},
  translators: SheetLayout['translators'] = [{ language: 'en', t: i18n.t }],
) {
  return createSheetLayout({ ...DEFAULT_SHEET_OPTIONS, ...options }, translators);
}

beforeAll(addEnglishCatalog);

test.each(['hospitalName', 'departmentName', 'roomLabel', 'stationPhone'])(
  'escapes %s',
  async (field) => {
    const html = await buildRoomSheetHtml([{ ...SHEET, [field]: '"><img src=x>' }], buildLayout());

    expect(html).not.toContain('<img');
    expect(html).toContain('&quot;&gt;&lt;img src=x&gt;');
  },
);

test('prints the room code and the address for a phone without a camera', async () => {
  const html = await buildRoomSheetHtml([SHEET], buildLayout());

  expect(html).toContain(SHEET.roomCode);
  expect(html).toContain(SHEET.url);
});

test('lays out an Arabic sheet from right to left', async () => {
  expect(
    await buildRoomSheetHtml([SHEET], buildLayout({}, [{ language: 'ar', t: i18n.t }])),
  ).toContain('<html lang="ar" dir="rtl">');
});

test('separates the rooms by blank pages for a double-sided print', async () => {
  const html = await buildRoomSheetHtml([SHEET, SHEET], buildLayout(), { isDoubleSided: true });

  expect(html.match(/<section|class="blank"/g)).toEqual(['<section', 'class="blank"', '<section']);
});

test('puts four rail cards on a page', async () => {
  const html = await buildRoomSheetHtml(Array(5).fill(SHEET), buildLayout({ size: 'card' }));

  const cardCounts = html
    .split('<main')
    .slice(1)
    .map((page) => page.match(/<section/g)?.length);
  expect(cardCounts).toEqual([4, 1]);
});

describe.each(['page', 'card'] as const)('the size "%s"', (size) => {
  const buildHtml = (options: Partial<SheetOptions>, translators?: SheetLayout['translators']) =>
    buildRoomSheetHtml([SHEET], buildLayout({ size, ...options }, translators));

  test('repeats its instructions in the second language', async () => {
    i18n.addResourceBundle('es', 'translation', spanishCatalog);
    const html = await buildHtml({}, [
      { language: 'en', t: i18n.t },
      { language: 'es', t: i18n.getFixedT('es') },
    ]);

    expect(html).toContain('or press your call button');
    expect(html).toContain(`lang="es" dir="ltr">${spanishCatalog.qrSheets.callButton}`);
  });

  test('prints the guest Wi-Fi as text', async () => {
    const html = await buildHtml({ wifiName: '<Guest>', wifiPassword: 'a&b' });

    expect(html).toMatch(/Wi-Fi.*&lt;Guest&gt;.*Password.*a&amp;b/);
  });

  test('prints no Wi-Fi password without a network name', async () => {
    expect(await buildHtml({ wifiName: ' ', wifiPassword: 'secret' })).not.toMatch(/Wi-Fi|secret/);
  });

  test('mentions no call button where the beds have none', async () => {
    expect(await buildHtml({ hasCallButton: false })).not.toContain('call button');
  });
});
