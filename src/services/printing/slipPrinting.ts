import type { Staff } from '../../../domain/model/staff';
import { formatDate } from '../../i18n/dateFormats';
import { i18n, loadCatalog } from '../../i18n/language';
import { getStaffSession } from '../session/sessionStore';
import { getInviteUrl } from '../staff/invites';
import { issueSlips } from '../staff/slips';
import { printer } from './printer';
import { buildSlipHtml, type PrintedSlip } from './slipHtml';

/** Slips use the hospital's language. */
async function createSlipDocument(staff: Staff[], isDoubleSided: boolean) {
  const { hospital, departments } = getStaffSession();
  const { defaultLang: language, code: hospitalCode, timeZone } = hospital;
  const [slips] = await Promise.all([issueSlips(staff.map(({ id }) => id)), loadCatalog(language)]);
  const slipsByStaffId = new Map(slips.map((slip) => [slip.staffId, slip]));

  const printedSlips = staff.flatMap(({ id, displayName, login, departmentIds }): PrintedSlip[] => {
    const slip = slipsByStaffId.get(id);
    if (slip === undefined) return [];
    return [
      {
        hospitalName: hospital.name,
        hospitalCode,
        displayName,
        login,
        departmentNames: departments
          .filter((department) => departmentIds.includes(department.id))
          .map(({ name }) => name),
        url: getInviteUrl({ hospitalCode, token: slip.token }),
        expiryText: formatDate(new Date(slip.expiresAtMs), 'dateAndTime', language, timeZone),
      },
    ];
  });
  const t = i18n.getFixedT(language);
  return {
    title: t('slips.title'),
    html: await buildSlipHtml(printedSlips, language, t, isDoubleSided),
  };
}

export async function printSlips(staff: Staff[]): Promise<void> {
  await printer.printHtml((await createSlipDocument(staff, printer.isDoubleSided)).html);
}

export async function shareSlips(staff: Staff[]): Promise<void> {
  const { html, title } = await createSlipDocument(staff, false);
  await printer.sharePdf?.(html, title);
}
