import type { Backend } from '../../context';
import { HttpError } from '../../utils/httpError';
import { probeDatabase } from './about.repository';

export async function checkHealth({ database }: Backend): Promise<void> {
  await probeDatabase(database.db);
  if (await database.isWritable()) return;
  throw new HttpError('server_fault', undefined, "The database's disk is full or takes no writes.");
}
