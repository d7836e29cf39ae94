// The credentials of the accounts that tests create. The demo hospital's are in seed/demoData.ts.
export const TEST_PASSWORD = 'correct horse';
export const OTHER_TEST_PASSWORD = 'battery staple';
export const TEST_PIN = '4821';
export const OTHER_TEST_PIN = '7395';

export const TEST_ACCOUNT = { displayName: 'Tom Weber', login: 'tom', password: TEST_PASSWORD };
