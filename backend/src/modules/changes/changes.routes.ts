import type { ZodType } from 'zod';
import type { ApiRoute } from '../../context';
import { readId, readInput } from '../../utils/validation';
import type { FamilyChange } from './change';
import { changeFamily, withFamily } from './changes.service';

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

/** A call whose body says it all, answered with a change set. */
export function bodyRoute<Body>(
  method: 'post' | 'put',
  path: string,
  schema: ZodType<Body>,
  act: (change: FamilyChange, body: Body, parentId: string) => Promise<unknown>,
): ApiRoute {
  return {
    method,
    path,
    answer: (call) => {
      const body = readInput(schema, call.body);
      return changeFamily(call, (change) => act(change, body, call.caller.userId));
    },
  };
}

/** A `GET` with a query, answered with what `read` returns. */
export function queryRoute<Query>(
  path: string,
  schema: ZodType<Query>,
  read: (change: FamilyChange, query: Query) => Promise<object>,
): ApiRoute {
  return {
    method: 'get',
    path,
    answer: (call) => {
      const query = readInput(schema, call.query);
      return withFamily(call, (change) => read(change, query));
    },
  };
}
