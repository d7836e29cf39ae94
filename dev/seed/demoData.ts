import type { Language } from '../../domain/languages';

export const DEMO_HOSPITAL_ID = 'demo-hospital';
export const DEMO_HOSPITAL_CODE = 'WARD24';
export const DEMO_PASSWORD = 'wardlight-demo';
export const DEMO_PIN = '2580';
export const DEMO_CUSTOM_ROLE_NAME = 'Resuscitation team';

/** Room labels by department name. */
export const DEMO_ROOMS = {
  Cardiology: ['201 A', '201 B', '202 A', '202 B', '203', '204 A', '204 B', 'Bathroom 2'],
  Surgery: ['301 A', '301 B', '302', '303', 'Bathroom 3'],
};

export interface DemoAccount {
  login: string;
  displayName: string;
  /** A built-in role's id, or the custom role's name. */
  role: string;
  departmentNames: (keyof typeof DEMO_ROOMS)[];
  lang?: Language;
}

export const DEMO_ADMIN: DemoAccount = {
  login: 'helen',
  displayName: 'Helen Carter',
  role: 'admin',
  departmentNames: [],
};

export const DEMO_STAFF: DemoAccount[] = [
  { login: 'maria', displayName: 'Maria Santos', role: 'nurse', departmentNames: ['Cardiology'] },
  { login: 'james', displayName: 'James Okafor', role: 'nurse', departmentNames: ['Cardiology'] },
  {
    login: 'lucia',
    displayName: 'Lucía Romero',
    role: 'nurse',
    departmentNames: ['Surgery'],
    lang: 'es',
  },
  {
    login: 'anna',
    displayName: 'Anna Kowalska',
    role: 'head_nurse',
    departmentNames: ['Cardiology', 'Surgery'],
  },
  {
    login: 'omar',
    displayName: 'Dr Omar Haddad',
    role: 'on_call_doctor',
    departmentNames: ['Cardiology', 'Surgery'],
  },
  {
    login: 'priya',
    displayName: 'Priya Nair',
    role: DEMO_CUSTOM_ROLE_NAME,
    departmentNames: ['Cardiology', 'Surgery'],
  },
];

export const FURTHER_ROOMS: typeof DEMO_ROOMS = {
  Cardiology: [205, 206, 207, 208, 209].flatMap((room) => [`${room} A`, `${room} B`]),
  Surgery: [304, 305].flatMap((room) => [`${room} A`, `${room} B`]),
};

function buildNurse(
  login: string,
  displayName: string,
  name: keyof typeof DEMO_ROOMS,
): DemoAccount {
  return { login, displayName, role: 'nurse', departmentNames: [name] };
}

/** These nurses work with `DEMO_STAFF`, in the shift that runs when the data is created. */
export const FIRST_TEAM_NURSES = [
  buildNurse('mei', 'Mei Chen', 'Cardiology'),
  buildNurse('tom', 'Tom Weber', 'Surgery'),
];

export const SECOND_TEAM_NURSES = [
  buildNurse('amara', 'Amara Diallo', 'Cardiology'),
  buildNurse('noah', 'Noah Lindqvist', 'Cardiology'),
  buildNurse('sofia', 'Sofia Rossi', 'Surgery'),
];
