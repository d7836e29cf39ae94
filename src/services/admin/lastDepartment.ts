import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { createStoredValue } from '../storage/storedValue';

const choiceSchema = v.object({ memberId: v.string(), departmentId: v.string() });
type DepartmentChoice = v.InferOutput<typeof choiceSchema>;

const storedChoice = createStoredValue('wardlight.lastDepartment.v1', choiceSchema);
const store = createStore<{ choice: DepartmentChoice | null }>(() => ({ choice: null }));

/** The department that a manager last chose on this device. */
export const lastDepartmentStore: ReadonlyStore<{ choice: DepartmentChoice | null }> = store;

export function saveLastDepartment(choice: DepartmentChoice): void {
  store.setState({ choice });
  storedChoice.write(choice);
}

export async function restoreLastDepartment(): Promise<void> {
  const choice = await storedChoice.read();
  if (store.getState().choice === null) store.setState({ choice });
}
