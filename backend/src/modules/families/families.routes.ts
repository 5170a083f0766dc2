import type { ApiRoute } from '../../context';
import { parseId, parseInput } from '../../utils/validation';
import { passwordCheckSchema } from '../accounts/accounts.validator';
import { withFamily } from '../changes/changes.service';
import { editRoute, rowRoute } from '../changes/routeBuilders';
import { renewInviteCode, saveFamily } from './families.service';
import { familySchema, createFamilySchema, joinFamilySchema } from './families.validator';
import { createFamily, joinFamily } from './membership.service';
import { confirmNewcomer, removeNewcomer } from './newcomers.service';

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
  rowRoute('post', '/parents/:id/confirm', confirmNewcomer),
  {
    method: 'delete',
    path: '/parents/:id',
    tightLimit: 'account',
    handler: (request) =>
      removeNewcomer(
        request,
        parseId(request.params),
        parseInput(passwordCheckSchema, request.body).password,
      ),
  },
];
