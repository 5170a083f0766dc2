import { handOver, heading, knock } from './support/childMode';
import { expectAllFits } from './support/largeText';
import { familyOfElif } from './support/oneChild';
import { addRow, button, expect, FIRST_DAY, tab, test, text } from './support/world';

const WHOLE = { ratio: 1 };

for (const [width, height] of [
  [360, 640],
  [320, 568],
]) {
  const viewport = { width, height };

  test(`child mode and the PIN pad fit ${width}×${height}`, async ({ world }) => {
    const titles = ['Bir', 'İki', 'Üç', 'Dört', 'Beş', 'Altı'];
    const { parent, tasks } = await familyOfElif(world, ...titles.map((title) => ({ title })));
    for (const task of tasks.slice(1)) await world.mark(parent, task, FIRST_DAY);
    await addRow(parent, 'rewards', { title: 'Arkadaşlarımla oyun günü', cost: 1500 });
    const phone = await world.phoneOf(parent, { viewport });
    await handOver(phone);

    await expect(text(phone, '+50 puan')).toBeInViewport(WHOLE);
    await button(phone, 'Tamam').click();
    await heading(phone, 'Yeni rozet!').waitFor();
    await button(phone, 'Tamam').click();
    await tab(phone, 'Ödüller').click();
    await expectAllFits(phone, 'the store', 'Arkadaşlarımla'.length);

    await knock(phone, '1111');
    await text(phone, 'Bu PIN eşleşmedi.').waitFor();
    for (const name of ['1', '0', 'PIN’i unuttum'])
      await expect(button(phone, name)).toBeInViewport(WHOLE);
  });

  test(`the welcome-back card's failure fits ${width}×${height}`, async ({ world }) => {
    const { parent, tasks } = await familyOfElif(world, {});
    await world.mark(parent, tasks[0], FIRST_DAY);
    await world.travelTo('2027-01-18');
    const phone = await world.phoneOf(parent, { viewport });
    await button(phone, 'Dinlenme günü say').waitFor();
    await phone.goOffline();
    await button(phone, 'Dinlenme günü say').click();
    await expect(text(phone, 'İnternete bağlanınca yeniden deneyin.')).toBeInViewport(WHOLE);
    await expectAllFits(phone, 'the welcome-back card');
  });
}
