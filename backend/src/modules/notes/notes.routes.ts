import type { ApiRoute } from '../../context';
import { withFamily } from '../changes/changes.service';
import { editRoute, rowRoute } from '../changes/routeBuilders';
import { eraseOnce } from '../rows/rows.service';
import { countNotes, saveNote } from './notes.service';
import { noteSchema } from './notes.validator';

export const noteRoutes: ApiRoute[] = [
  editRoute('/notes', 'notes', noteSchema, saveNote),
  rowRoute('delete', '/notes/:id', (change, id) => eraseOnce(change, 'notes', id)),
  {
    method: 'get',
    path: '/me/note-counts',
    handler: (request) =>
      withFamily(request, (change) => countNotes(change, request.caller.userId)),
  },
];
