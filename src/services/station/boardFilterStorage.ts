import { z } from 'zod';
import { STATUS_FILTERS } from '../../../domain/station/boardFilters';
import { createStoredValue } from '../storage/storedValue';

/** `memberId` keeps one person's filters from hiding calls from the next user of the device. */
export const storedBoardFilters = createStoredValue(
  'wardlight.boardFilters.v1',
  z.object({
    memberId: z.string(),
    filters: z.object({ status: z.enum(STATUS_FILTERS), hiddenDepartmentIds: z.array(z.string()) }),
  }),
);
