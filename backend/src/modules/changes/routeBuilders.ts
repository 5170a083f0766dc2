import { z, type ZodType } from 'zod';
import type { ApiRoute } from '../../context';
import { editedField, parseId, parseInput } from '../../utils/validation';
import type { FamilyChange } from '../rows/familyChange';
import type { OwnedKind } from '../rows/rows.repository';
import { keepUnedited } from '../rows/rows.service';
import { changeFamily, withFamily } from './changes.service';

type Save<Draft> = (
  change: FamilyChange,
  id: string,
  draft: Draft,
  parentId: string,
) => Promise<unknown>;

/** A call with a body on the row that `:id` names, answered with a change set. */
export function rowBodyRoute<Body>(
  method: 'put' | 'post' | 'delete',
  path: string,
  schema: ZodType<Body>,
  act: Save<Body>,
): ApiRoute {
  return {
    method,
    path,
    handler: (request) => {
      const id = parseId(request.params);
      const body = parseInput(schema, request.body);
      return changeFamily(request, (change) => act(change, id, body, request.caller.userId));
    },
  };
}

export function putRoute<Draft>(
  collection: string,
  schema: ZodType<Draft>,
  save: Save<Draft>,
): ApiRoute {
  return rowBodyRoute('put', `${collection}/:id`, schema, save);
}

/** A `putRoute` for a row that both parents edit, whose body may say which fields were edited. */
export function editRoute<Draft extends object>(
  collection: string,
  kind: OwnedKind | 'families',
  schema: ZodType<Draft>,
  save: Save<Draft>,
): ApiRoute {
  const editSchema = schema.and(z.object({ edited: editedField }));
  return putRoute(collection, editSchema, async (change, id, body, parentId) => {
    const merged = await keepUnedited(change, kind, id, body, body.edited);
    // Checked again, since a rule can span an edited field and a stored one.
    return save(change, id, parseInput(schema, merged), parentId);
  });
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

/** A `GET` whose schema reads the query and the path's parameters, answered with what `read` returns. */
export function queryRoute<Query>(
  path: string,
  schema: ZodType<Query>,
  read: (change: FamilyChange, query: Query) => Promise<object>,
): ApiRoute {
  return {
    method: 'get',
    path,
    handler: (request) => {
      const query = parseInput(schema, {
        ...(request.query as object),
        ...(request.params as object),
      });
      return withFamily(request, (change) => read(change, query));
    },
  };
}
