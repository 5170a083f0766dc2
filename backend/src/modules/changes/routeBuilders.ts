import type { ZodType } from 'zod';
import type { ApiRoute } from '../../context';
import { parseId, parseInput } from '../../utils/validation';
import type { FamilyChange } from '../rows/familyChange';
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
    handler: (request) => {
      const id = parseId(request.params);
      const draft = parseInput(schema, request.body);
      return changeFamily(request, (change) => save(change, id, draft, request.caller.userId));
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
    handler: (request) => {
      const id = parseId(request.params);
      return changeFamily(request, (change) => act(change, id, request.caller.userId));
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
    handler: (request) => {
      const body = parseInput(schema, request.body);
      return changeFamily(request, (change) => act(change, body, request.caller.userId));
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
    handler: (request) => {
      const query = parseInput(schema, request.query);
      return withFamily(request, (change) => read(change, query));
    },
  };
}
