import { accountOf, doCoreJob } from './support/coreJob';
import { expect, expectBalance, taskRow, test } from './support/world';

test('two new parents set up, tick, spend, and find it all after a server restart', async ({
  world,
}) => {
  await doCoreJob(await world.openPhone(), ({ pathname, hash }) =>
    world.openPhone(pathname + hash),
  );

  await world.server.restart();
  const newPhone = await world.signedInPhoneOf({ credentials: accountOf('mehmet') });
  await expect(taskRow(newPhone, 'Odanı topla')).toBeChecked();
  await expectBalance(newPhone, 'Elif', 5);
});
