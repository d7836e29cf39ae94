import { omit } from 'es-toolkit';
import { buildHelpRequest } from '../../test/support/documents';
import { parseDocument } from './document';
import { helpRequestSchema } from './helpRequest';

const formatOneRequest = {
  ...omit(buildHelpRequest(), [
    'responders',
    'declinedStaffIds',
    'sharedPostId',
    'alertCount',
    'ringingEndsAt',
  ]),
  answeredBy: null,
  answeredByName: null,
  answeredAt: null,
};

test('an open request of data format 1 has no responder', () => {
  expect(parseDocument(helpRequestSchema, formatOneRequest, 'path')).toEqual(buildHelpRequest());
});

test('the answer of data format 1 becomes the one responder', () => {
  const stored = { ...formatOneRequest, answeredBy: 'tom', answeredByName: 'Tom' };
  expect(parseDocument(helpRequestSchema, stored, 'path').responders).toEqual([
    { staffId: 'tom', name: 'Tom', roleIds: [] },
  ]);
});
