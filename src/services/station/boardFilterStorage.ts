import superjson from 'superjson';
import * as v from 'valibot';
import { STATUS_FILTERS } from '../../../domain/station/boardFilters';
import { createStoredValue } from '../storage/storedValue';

/** `memberId` keeps one person's filters from hiding calls from the next user of the device. */
export const storedBoardFilters = createStoredValue(
  'wardlight.boardFilters.v1',
  v.object({
    memberId: v.string(),
    filters: v.object({
      status: v.picklist(STATUS_FILTERS),
      hiddenDepartmentIds: v.array(v.string()),
    }),
  }),
  superjson,
);
