import type { ApiRoute } from '../../context';
import { putRoute, rowRoute } from '../changes/routeBuilders';
import { eraseOnce } from '../rows/rows.service';
import { saveNote } from './notes.service';
import { noteSchema } from './notes.validator';

export const noteRoutes: ApiRoute[] = [
  putRoute('/notes', noteSchema, saveNote),
  rowRoute('delete', '/notes/:id', (change, id) => eraseOnce(change, 'notes', id)),
];
