import { beforeEach, describe, expect, test } from 'vitest';
import { updateAccount } from '../src/modules/accounts/accounts.repository';
import {
  expectRefusal,
  FRI,
  istanbul,
  MON,
  serveThisFile,
  setClock,
  setUpHousehold,
  TUE,
  WED,
} from './support/household';
import { addRow, syncAll } from './support/testServer';

const server = serveThisFile();
let home;
beforeEach(async () => void (home = await setUpHousehold(server)));

describe('notes', () => {
  const consent = (parent, notesConsent = true) => parent.put('/me', { notesConsent });

  async function writeAs(parent, text) {
    await consent(parent);
    const child = await addRow(parent, 'children', { note: text });
    return { child, note: await addRow(parent, 'notes', { childId: child.id, text }) };
  }

  test("new text needs the writer's own consent", async () => {
    const { child, note } = await writeAs(home.partner, 'Diş randevusu');
    await expectRefusal(home.add('notes'), 'consent_required');
    await expectRefusal(home.edit('notes', note, { text: 'Yeni' }), 'consent_required');
    await expectRefusal(home.add('children', { note: 'Yeni' }), 'consent_required');
    await expectRefusal(home.edit('children', child, { note: 'Yeni' }), 'consent_required');
  });

  test('everything else works without it', async () => {
    const { child, note } = await writeAs(home.partner, 'Diş randevusu');
    const moved = await home.edit('notes', note, { date: `${WED}T14:00:00+03:00`, remind: true });
    expect(moved.rows.notes).toEqual([{ ...note, date: istanbul(WED, '14:00'), remind: true }]);
    await home.edit('children', child, { name: 'Ela' });
    await home.edit('children', child, { note: '' });
    await home.founder.delete(`/notes/${note.id}`);
    expect(await home.list('notes')).toEqual([]);
    await expectRefusal(home.partner.put(`/notes/${note.id}`, note), 'not_found');
  });

  test('consent is stored with its first time and its version', async () => {
    await consent(home.founder);
    setClock(TUE);
    await consent(home.founder);
    expect((await home.founder.get('/me/export')).account).toMatchObject({
      notesConsentAt: istanbul(MON, '08:00'),
      notesConsentVersion: 1,
    });
  });

  test('withdrawing it erases what this parent wrote, about deleted children too', async () => {
    const kept = await writeAs(home.partner, 'Kalacak');
    const erased = await writeAs(home.founder, 'Silinecek');
    await home.edit('notes', kept.note, { remind: true });
    await home.edit('children', kept.child, { name: 'Ela' });
    const { cursor } = await home.founder.delete(`/children/${erased.child.id}`);
    await consent(home.founder, false);

    expect(await home.partner.get(`/sync?since=${cursor}`)).toMatchObject({
      rows: { children: [{ id: erased.child.id, note: '' }] },
      removed: [{ kind: 'notes', id: erased.note.id }],
    });
    const everything = JSON.stringify(await home.partner.get('/me/export'));
    expect(everything.match(/Kalacak|Silinecek/g)).toEqual(['Kalacak', 'Kalacak']);
    await expectRefusal(home.add('notes'), 'consent_required');
  });

  describe.each([
    ['withdraws', (parent) => consent(parent, false)],
    ['leaves', (parent) => parent.delete('/me', parent.credentials)],
  ])('that both parents wrote in, when one %s,', (_, withdraw) => {
    test.each([
      ['founder', 'partner'],
      ['partner', 'founder'],
    ])('outlast the %s, and go with the consent of the %s', async (first, second) => {
      const { child, note } = await writeAs(home.founder, 'fıstık alerjisi');
      await writeAs(home.partner, 'Solak');
      await writeAs(home.founder, 'Resmi sever');
      const text = 'fıstık alerjisi, süt de';
      await home.partner.put(`/children/${child.id}`, { ...child, note: text });
      const { rows } = await home.partner.put(`/notes/${note.id}`, { ...note, text });
      expect(rows.notes[0].authorIds).toEqual([home.founder.userId, home.partner.userId]);
      expect(await home[first].get('/me/note-counts')).toEqual({ erased: 2, kept: 4 });

      await withdraw(home[first]);
      const authorIds = [home[second].userId];
      const { notes, children } = await syncAll(home[second]);
      expect(notes).toContainEqual({ ...note, text, authorIds });
      expect(children).toContainEqual({ ...child, note: text, noteAuthorIds: authorIds });
      expect(await home[second].get('/me/note-counts')).toEqual({ erased: 4, kept: 0 });
      await consent(home[second], false);
      expect(JSON.stringify(await home[second].get('/me/export'))).not.toContain('fıstık');
    });
  });

  test('a new version of the consent text asks again, and erases nothing', async () => {
    await writeAs(home.founder, 'Diş randevusu');
    await updateAccount(server.backend.database.db, home.founder.userId, {
      notesConsentVersion: 0,
    });
    expect((await home.founder.get('/me')).parent).toMatchObject({
      notesConsent: false,
      hasOlderConsent: true,
    });
    await expectRefusal(home.add('notes'), 'consent_required');
    await consent(home.founder);
    await home.add('notes');
    expect(await home.list('notes')).toHaveLength(2);
  });

  test('hold up to 5,000 characters, as they were typed', async () => {
    await consent(home.founder);
    const text = `<b>Ali'nin</b> "ateşi"\n$1 ? %s \\`.padEnd(5000, 'ş');
    await home.add('notes', { text });
    expect(await home.list('notes')).toMatchObject([{ text }]);
    const longer = home.add('notes', { text: `${text}ş` });
    await expectRefusal(longer, 'validation', { text: 'too_long' });
  });
});

describe('a goal', () => {
  let goal;
  beforeEach(async () => void (goal = await home.add('goals', { endDate: TUE })));
  const addStep = (done) => home.add('goal-steps', { goalId: goal.id, done });
  const status = async () => (await home.list('goals'))[0].status;

  test('is achieved while it has steps and all are done', async () => {
    await home.edit('goals', goal, { status: 'achieved' });
    expect(await status()).toBe('open');
    await addStep(true);
    expect(await status()).toBe('achieved');
    const open = await addStep(false);
    expect(await status()).toBe('open');
    await home.founder.delete(`/goal-steps/${open.id}`);
    setClock(FRI);
    expect(await status()).toBe('achieved');
  });

  test('expires after its last day, and reopens with a new date', async () => {
    setClock(TUE, '23:59');
    expect(await status()).toBe('open');
    setClock(WED, '00:00');
    expect(await status()).toBe('expired');
    await home.edit('goals', goal, { endDate: FRI });
    expect(await status()).toBe('open');
  });

  test('is achieved when its steps are finished after its date', async () => {
    const step = await addStep(false);
    setClock(FRI);
    const { rows } = await home.edit('goal-steps', step, { done: true });
    expect(rows.goals).toMatchObject([{ status: 'achieved' }]);
  });

  test('takes its steps along when it is deleted', async () => {
    const step = await addStep(false);
    expect((await home.founder.delete(`/goals/${goal.id}`)).removed).toEqual([
      { kind: 'goals', id: goal.id },
      { kind: 'goalSteps', id: step.id },
    ]);
    await expectRefusal(home.edit('goals', goal), 'not_found');
    await expectRefusal(home.edit('goal-steps', step), 'not_found');
  });
});
