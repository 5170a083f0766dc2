import type { ZodType } from 'zod';
import type { ApiRoute } from '../../context';
import { readId, readInput } from '../../utils/validation';
import type { FamilyChange } from './change';
import { changeFamily } from './changes.service';

/** `PUT /collection/:id`, answered with a change set. */
export function putRoute<Draft>(
  collection: string,
  schema: ZodType<Draft>,
  save: (change: FamilyChange, id: string, draft: Draft, parentId: string) => Promise<unknown>,
): ApiRoute {
  return {
    method: 'put',
    path: `${collection}/:id`,
    answer: (call) => {
      const id = readId(call.params);
      const draft = readInput(schema, call.body);
      return changeFamily(call, (change) => save(change, id, draft, call.caller.userId));
    },
  };
}

/** A call without a body on the row that `:id` names, answered with a change set. */
export function rowRoute(
  method: 'post' | 'delete',
  path: string,
  act: (change: FamilyChange, id: string, parentId: string) => Promise<unknown>,
): ApiRoute {
  return {
    method,
    path,
    answer: (call) => {
      const id = readId(call.params);
      return changeFamily(call, (change) => act(change, id, call.caller.userId));
    },
  };
}
