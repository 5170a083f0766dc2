import type { DatabaseLocation } from '../database/open';
import { issueRecoveryCode } from '../modules/accounts/recovery.service';
import { withExistingDatabase } from './databaseAccess';

export async function printRecoveryCode(location: DatabaseLocation, email: string): Promise<void> {
  const issued = await withExistingDatabase(location, (database) =>
    issueRecoveryCode(database, email),
  );
  if (!issued) throw new Error(`No account has the address ${email}.`);
  console.log(`Recovery code: ${issued.code}`);
  console.log(`It works once, until ${new Date(issued.expiresAt).toUTCString()}.`);
}
