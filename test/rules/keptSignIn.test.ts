import { doc, getDoc } from 'firebase/firestore';
import { buildStaff } from '../support/documents';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { getDatabase, seedDocument, isAllowed } = setUpRules('demo-rules-kept-sign-in');

// The token of `revokedNurse` has the signInId "older", and that of `nurse` has none.
test.each([
  ['the sign-in that changed the password', true, 'revokedNurse', 'older'],
  ['another sign-in', false, 'revokedNurse', 'newer'],
  ['a sign-in of data format 1', false, 'nurse', 'newer'],
  ['a sign-in of data format 1, when none is kept,', false, 'nurse', null],
] as const)('after a revocation, %s can read: %s', async (_name, canRead, id, keptSignInId) => {
  await seedDocument(
    `${HOSPITAL_PATH}/staff/${id}`,
    buildStaff({ id, signInVersion: 1, keptSignInId }),
  );
  expect(await isAllowed(getDoc(doc(getDatabase(id), HOSPITAL_PATH)))).toBe(canRead);
});
