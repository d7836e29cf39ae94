import { chunk, compact, uniq } from 'es-toolkit';
import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import type { Staff } from '../../../domain/model/staff';
import type { staffAdminSchemas } from '../../../domain/requests/accounts';
import { getPersonNameKey } from '../../../domain/tables/nameColumns';
import { buildStaff, listLoginHolders } from '../accounts/initialDocuments';
import { listChanges, logAccountAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { describeAssignment, readRequiredAssignment } from './assignments';

type Input = z.output<typeof staffAdminSchemas.importStaff>;
type Person = Input['people'][number];

export const STAFF_PER_TRANSACTION = 200;

/** False if the person has the account already. Rejects if someone else has the login. */
async function isNewPerson(
  transaction: OptimisticTransaction,
  { collections }: StaffContext,
  { login, displayName }: Person,
): Promise<boolean> {
  const holders = await listLoginHolders(transaction, collections, login);
  const nameKey = getPersonNameKey(displayName);
  if (holders.some((holder) => getPersonNameKey(holder.displayName) !== nameKey)) {
    throw new RequestError('login_taken', `Login "${login}" is in use`);
  }
  return holders.length === 0;
}

/** Resolves to the number of accounts created. */
function importChunk(
  context: StaffContext,
  people: Person[],
  lang: Staff['lang'],
): Promise<number> {
  const { collections, hospitalId } = context;
  return runConfigurationTransaction(context, async (transaction) => {
    const { roles, departments } = await readRequiredAssignment(collections, {
      roleIds: uniq(people.flatMap((person) => person.roleIds)),
      departmentIds: uniq(people.flatMap((person) => person.departmentIds)),
    });
    const newPeople = compact(
      await Promise.all(
        people.map(async (person) => (await isNewPerson(transaction, context, person)) && person),
      ),
    );

    for (const person of newPeople) {
      const createdAt = context.getCurrentTime();
      const staff = buildStaff({ ...person, hospitalId, lang, status: 'active', createdAt });
      transaction.set(collections.staff.doc(staff.id), {
        ...staff,
        activation: { slipExpiresAt: null },
      });
      const assignment = describeAssignment({
        roles: roles.filter(({ id }) => person.roleIds.includes(id)),
        departments: departments.filter(({ id }) => person.departmentIds.includes(id)),
      });
      const changes = listChanges({}, { login: staff.login, ...assignment });
      logAccountAction(transaction, context, 'staff_created', staff, changes);
    }
    return newPeople.length;
  });
}

/** Creates accounts without passwords. Existing ones stay as they are, so a repetition is safe. */
export async function importStaff(context: StaffContext, { people }: Input) {
  const { defaultLang } = await readRequiredDocument(context.collections.hospital);
  let createdCount = 0;
  for (const chunkPeople of chunk(people, STAFF_PER_TRANSACTION)) {
    createdCount += await importChunk(context, chunkPeople, defaultLang);
  }
  return { createdCount };
}
