import type { Operation, RequestContext } from '../core/operations';

export const callOperations: Record<string, Operation<RequestContext>> = {};
