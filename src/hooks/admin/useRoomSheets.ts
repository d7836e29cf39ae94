import type { Language } from '../../../domain/languages';
import { i18n, loadCatalog } from '../../i18n/language';
import { recordSheetsPrinted } from '../../services/admin/hospital';
import { printer } from '../../services/printing/printer';
import {
  createRoomSheet,
  createSheetLayout,
  type SheetLayout,
  type SheetTranslator,
} from '../../services/printing/roomSheet';
import { buildRoomSheetHtml } from '../../services/printing/roomSheetHtml';
import type { SheetOptions } from '../../services/printing/sheetOptions';
import { useRequestResult } from '../useAsyncState';
import { useStaffSession } from '../useSession';
import { useRooms } from './useAdminData';

/** With neither id, selects the whole hospital. */
interface SheetSelection {
  departmentId: string | undefined;
  roomId: string | undefined;
}

/** A browser may have yet to download the catalog. */
async function loadTranslator(language: Language): Promise<SheetTranslator> {
  await loadCatalog(language);
  return { language, t: i18n.getFixedT(language) };
}

function loadTranslators(first: Language, second: Language): Promise<SheetLayout['translators']> {
  return Promise.all([
    loadTranslator(first),
    ...(second === first ? [] : [loadTranslator(second)]),
  ]);
}

/** The sheets of the selected rooms that take calls. `ready` is undefined until `sources` load. */
export function useRoomSheets({ departmentId, roomId }: SheetSelection, options: SheetOptions) {
  const { hospital, departments } = useStaffSession();
  const rooms = useRooms(departmentId);
  const secondLanguage = options.secondLanguage ?? hospital.defaultLang;
  const translators = useRequestResult(`${hospital.defaultLang}:${secondLanguage}`, () =>
    loadTranslators(hospital.defaultLang, secondLanguage),
  );
  const sources = [rooms, { status: translators.status, retry: translators.retry }];
  if (rooms.status !== 'ready' || translators.status !== 'ready') return { sources };

  const layout = createSheetLayout(options, translators.data);
  const selectedRooms = rooms.data.filter(
    (room) => room.active && (roomId === undefined || room.id === roomId),
  );
  const sheets = departments
    .filter(({ id, active }) => active && (departmentId === undefined || id === departmentId))
    .flatMap((department) =>
      selectedRooms
        .filter((room) => room.departmentId === department.id)
        .map((room) => createRoomSheet(hospital, department, room)),
    );
  const buildHtml = (isDoubleSided = false) =>
    buildRoomSheetHtml(sheets, layout, { isDoubleSided });

  async function recordFirstPrint() {
    if (hospital.sheetsPrintedAt === null) await recordSheetsPrinted({});
  }

  async function printSheets() {
    if (await printer.printHtml(await buildHtml(printer.isDoubleSided))) await recordFirstPrint();
  }

  const { sharePdf: shareHtmlAsPdf } = printer;
  const sharePdf =
    shareHtmlAsPdf &&
    (async () => {
      await shareHtmlAsPdf(await buildHtml(), layout.translators[0].t('qrSheets.title'));
      await recordFirstPrint();
    });

  return { sources, ready: { sheets, layout, printSheets, sharePdf } };
}
