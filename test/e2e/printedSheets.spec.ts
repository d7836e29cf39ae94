import { range } from 'es-toolkit';
import { buildRoomUrl } from '../../domain/codes';
import { MAX_NAME_LENGTH, MAX_ROOM_LABEL_LENGTH } from '../../domain/limits';
import { readQuery } from '../../functions/src/core/collections';
import { fillField, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  countOverflowingSheets,
  countPrintedPages,
  decodePrintedQrCodes,
} from '../support/browser/printing';
import { SITE_ORIGIN } from '../support/browser/site';

const ROOM_COUNT = 5;

for (const [size, expectedPageCount] of [
  ['page', 5],
  ['card', 2],
] as const) {
  test(`the size "${size}" holds the longest names, two languages and Wi-Fi, with readable codes`, async ({
    hospital,
    openMember,
    t,
  }) => {
    const name = 'Klinikum '.repeat(10).slice(0, MAX_NAME_LENGTH);
    const label = 'Zimmer '.repeat(10).slice(0, MAX_ROOM_LABEL_LENGTH);
    const { collections } = hospital;
    await collections.hospital.update({ name, defaultLang: 'de', stationPhone: '030 555 0100' });
    await collections.departments.doc(hospital.department.id).update({ name });
    await collections.rooms.doc(hospital.room.id).update({ label });
    await Promise.all(range(1, ROOM_COUNT).map((index) => hospital.addRoom({ label: `${index}` })));
    const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/sheets' });

    await page.getByRole('radio', { name: t(`qrSheets.sizes.${size}`) }).click();
    await page.getByRole('combobox', { name: t('qrSheets.secondLanguage') }).selectOption('ru');
    await fillField(page, t('qrSheets.wifiName'), 'Guest '.repeat(5));
    await fillField(page, t('qrSheets.wifiPassword'), 'welcome-'.repeat(7));
    await pressButton(page, t('qrSheets.print', { count: ROOM_COUNT }));

    const rooms = await readQuery(collections.rooms);
    expect((await decodePrintedQrCodes(page)).sort()).toEqual(
      rooms.map(({ roomCode }) => buildRoomUrl(SITE_ORIGIN, roomCode)).sort(),
    );
    expect(await countOverflowingSheets(page)).toBe(0);
    expect(await countPrintedPages(page, 'A4')).toBe(expectedPageCount);
    expect(await countPrintedPages(page, 'Letter')).toBe(expectedPageCount);
  });
}
