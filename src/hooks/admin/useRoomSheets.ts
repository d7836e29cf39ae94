import { i18n, loadCatalog } from '../../i18n/language';
import { recordSheetsPrinted } from '../../services/admin/hospital';
import { printer } from '../../services/printing/printer';
import { createRoomSheet } from '../../services/printing/roomSheet';
import { buildRoomSheetHtml } from '../../services/printing/roomSheetHtml';
import { useRequestResult } from '../useAsyncState';
import { useStaffSession } from '../useSession';
import { useRooms } from './useAdminData';

/** With neither id, selects the whole hospital. */
interface SheetSelection {
  departmentId: string | undefined;
  roomId: string | undefined;
}

/** The sheets of the selected rooms that take calls. `ready` is undefined until `sources` load. */
export function useRoomSheets({ departmentId, roomId }: SheetSelection) {
  const { hospital, departments } = useStaffSession();
  const rooms = useRooms();
  // Sheets use the hospital's language, whose catalog a browser may have yet to download.
  const translator = useRequestResult(hospital.defaultLang, async () => {
    await loadCatalog(hospital.defaultLang);
    return i18n.getFixedT(hospital.defaultLang);
  });
  const sources = [rooms, { status: translator.status, retry: translator.retry }];
  const translateSheet = translator.data;
  if (rooms.status !== 'ready' || translateSheet === undefined) return { sources };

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
    buildRoomSheetHtml(sheets, hospital.defaultLang, translateSheet, { isDoubleSided });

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
      await shareHtmlAsPdf(await buildHtml(), translateSheet('qrSheets.title'));
      await recordFirstPrint();
    });

  return { sources, ready: { sheets, translateSheet, printSheets, sharePdf } };
}
