import { heading, knock, setPin, tapPin } from './childMode';
import { button, expect, tab, text } from './world';

/** Opens the parents' screens one after another, and calls `look` with the name of each. */
export async function tourParentScreens(phone, { children, reward, note, goal }, look) {
  const [{ childId, tasks }] = children;
  const inProfile = (name) => [`profile ${name}`, tab(phone, name)];
  const stops = [
    ['board', '/pano'],
    ['whole day', tab(phone, 'Tümü')],
    ['claims', tab(phone, 'Onay bekleyenler')],
    ['board once more', '/pano'],
    ['Aferin sheet', button(phone, /^Aferin/).first()],
    ['board again', '/pano'],
    ['set-aside sheet', button(phone, /^Bugün gerek yok/).first()],
    ['library', `/kutuphane?childId=${childId}`],
    ['packages', tab(phone, 'Paketler')],
    ['package sheet', button(phone, /^Paketi ekle/).first()],
    ['store', '/oduller'],
    ['redeem sheet', button(phone, `Kullan: ${reward.title}`)],
    ['day report', '/raporlar'],
    ['week report', tab(phone, 'Hafta')],
    ['month report', tab(phone, /^Ay$/)],
    ['settings', '/ayarlar'],
    ['erasure sheet', button(phone, 'Verilerimi sil')],
    ['profile', `/cocuk/${childId}`],
    ...['Hedefler', 'Notlar', 'Rozetler'].map(inProfile),
    ['points', `/puanlar/${childId}`],
    ['task list', '/gorevler'],
    ['task editor', `/gorev?taskId=${tasks[0].id}`],
    ['pause', '/gorevlere-ara'],
    ['child editor', `/cocuk-bilgileri?childId=${children[1].childId}`],
    ['confirmation', button(phone, 'Profili sil')],
    ['reward editor', `/odul?rewardId=${reward.id}`],
    ['earlier days', '/gunler'],
    ['rest days', '/dinlenme-gunleri'],
    ['notes', '/notlar'],
    ['note editor', `/not/${childId}?noteId=${note.id}`],
    ['goal editor', `/hedef/${childId}?goalId=${goal.id}`],
    ['family editor', '/ayarlar/aile'],
    ['password', '/ayarlar/sifre'],
    ['deleted profiles', '/ayarlar/silinenler'],
    ['privacy', '/gizlilik'],
  ];
  for (const [name, way] of stops) {
    await (typeof way === 'string' ? phone.goto(way) : way.click());
    await phone.locator('h1:visible').first().waitFor();
    await expect(phone.getByRole('progressbar')).toHaveCount(0);
    await look(name);
  }
}

/** The same for child mode, as a child of four and a teenager see it. It ends on the Board. */
export async function tourChildMode(phone, { children, reward }, look) {
  await phone.goto('/cocuk-modu');
  for (const [index, { name }] of children.slice(0, 2).entries()) {
    const lookAt = (part) => look(`${['child', 'teenager'][index]} ${part}`);
    await heading(phone, 'Sıra kimde?').waitFor();
    await lookAt('picker');
    await button(phone, name).click();
    if (index === 0) await setPin(phone);

    await button(phone, 'Tamam').waitFor();
    for (let page = 1; await button(phone, 'Tamam').isVisible(); page += 1) {
      await lookAt(`news ${page}`);
      await button(phone, 'Tamam').click();
    }
    for (const part of ['Bugün', 'Rozetler', 'Ödüller']) {
      await tab(phone, part).click();
      await lookAt(part);
    }
    await button(phone, `Bunu istiyorum: ${reward.title}`).click();
    await expect(button(phone, 'Evet, istiyorum')).toBeEnabled();
    await lookAt('wish');
    await button(phone, 'Vazgeçtim').click();

    await knock(phone, '1111');
    await text(phone, 'Bu PIN eşleşmedi.').waitFor();
    await lookAt('door');
    await tapPin(phone);
  }
  await button(phone, 'Hepsi').click();
  await heading(phone, 'Kendi resmine dokun').waitFor();
  await look('siblings');
  await knock(phone);
  await tab(phone, 'Pano').waitFor();
}
