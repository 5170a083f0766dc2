import type { ApiRoute } from '../../context';
import { readInput } from '../../utils/validation';
import { putRoute } from '../changes/changes.routes';
import { withFamily } from '../changes/changes.service';
import { foundFamily, joinFamily, renewInviteCode, saveFamily } from './families.service';
import { familySchema, foundingSchema, joiningSchema } from './families.validator';

export const familyRoutes: ApiRoute[] = [
  {
    method: 'post',
    path: '/families',
    answer: (call) => foundFamily(call, readInput(foundingSchema, call.body)),
  },
  {
    method: 'post',
    path: '/families/join',
    tightLimit: 'address',
    answer: (call) => joinFamily(call, readInput(joiningSchema, call.body)),
  },
  {
    method: 'post',
    path: '/families/code/regenerate',
    answer: (call) => withFamily(call, renewInviteCode),
  },
  putRoute('/families', familySchema, saveFamily),
];
