import type { Language } from '../languages';
import { foldText } from '../text';

/** The texts under `role` in the catalogs, in the order of `BUILT_IN_ROLES`. The server loads no catalog. A test compares them. */
export const BUILT_IN_ROLE_NAMES: Record<Language, string[]> = {
  en: ['Nurse', 'Head nurse', 'Doctor', 'On-call doctor', 'Administrator', 'Other staff'],
  de: [
    'Pflegekraft',
    'Stationsleitung',
    'Arzt/Ärztin',
    'Dienstarzt/-ärztin',
    'Admin',
    'Weiteres Personal',
  ],
  es: [
    'Enfermero/a',
    'Jefe/a de enfermería',
    'Médico/a',
    'Médico/a de guardia',
    'Administrador/a',
    'Otro personal',
  ],
  fr: [
    'Infirmier/ère',
    'Cadre de santé',
    'Médecin',
    'Médecin de garde',
    'Admin',
    'Autre personnel',
  ],
  it: [
    'Infermiere/a',
    'Caposala',
    'Medico',
    'Medico di guardia',
    'Amministratore',
    'Altro personale',
  ],
  pt: [
    'Enfermeiro(a)',
    'Chefe de enfermagem',
    'Médico(a)',
    'Médico(a) de plantão',
    'Administrador(a)',
    'Outro profissional',
  ],
  ru: [
    'Медсестра',
    'Старшая медсестра',
    'Врач',
    'Дежурный врач',
    'Администратор',
    'Другой персонал',
  ],
  uk: [
    'Медсестра',
    'Старша медсестра',
    'Лікар',
    'Черговий лікар',
    'Адміністратор',
    'Інший персонал',
  ],
  tr: ['Hemşire', 'Sorumlu hemşire', 'Doktor', 'Nöbetçi doktor', 'Yönetici', 'Diğer personel'],
  ar: ['ممرض/ممرضة', 'رئيس التمريض', 'طبيب', 'طبيب مناوب', 'مسؤول', 'موظف آخر'],
  hi: ['नर्स', 'हेड नर्स', 'डॉक्टर', 'ऑन-कॉल डॉक्टर', 'एडमिन', 'अन्य स्टाफ़'],
  zh: ['护士', '护士长', '医生', '值班医生', '管理员', '其他员工'],
};

export function getRoleNameKey(name: string): string {
  return foldText(name).replace(/[\s_-]/g, '');
}

/** Whether a reader would take the two for one role. */
export function isSameRoleName(first: string, second: string): boolean {
  return getRoleNameKey(first) === getRoleNameKey(second);
}

/** In any language, because each member of staff sees the built-in roles in their own. */
export function isBuiltInRoleName(name: string): boolean {
  return Object.values(BUILT_IN_ROLE_NAMES)
    .flat()
    .some((builtInName) => isSameRoleName(builtInName, name));
}
