import { sharedPostSchemas, type SharedPostResults } from '../../../domain/requests/sharedPosts';
import { defineOperations } from '../core/operations';
import { createSharedPost } from './createSharedPost';
import { leaveSharedPost, revokeDevice } from './removeDevices';
import { setPin } from './setPin';

export const sharedPostOperations = defineOperations<typeof sharedPostSchemas, SharedPostResults>(
  sharedPostSchemas,
  { setPin, createSharedPost, leaveSharedPost, revokeDevice },
);
