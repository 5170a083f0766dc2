import type { ApiRoute } from '../../context';
import { parseInput } from '../../utils/validation';
import { withFamily } from '../changes/changes.service';
import { editRoute } from '../changes/routeBuilders';
import { createFamily, joinFamily, renewInviteCode, saveFamily } from './families.service';
import { familySchema, createFamilySchema, joinFamilySchema } from './families.validator';

export const familyRoutes: ApiRoute[] = [
  {
    method: 'post',
    path: '/families',
    handler: (request) => createFamily(request, parseInput(createFamilySchema, request.body)),
  },
  {
    method: 'post',
    path: '/families/join',
    tightLimit: 'address',
    handler: (request) => joinFamily(request, parseInput(joinFamilySchema, request.body)),
  },
  {
    method: 'post',
    path: '/families/code/regenerate',
    handler: (request) => withFamily(request, renewInviteCode),
  },
  editRoute('/families', 'families', familySchema, saveFamily),
];
