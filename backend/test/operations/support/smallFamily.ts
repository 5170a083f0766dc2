import { addRow, clientOf, sendMark, signUpFounder, syncAll } from '../../support/client';

/** These tests run on the real clock, so the family lives where midnight is far off. */
function zoneAtMidday() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/** One parent, one child and one task of 10 points, to be reached through any server. */
export async function createSmallFamily(firstUrl) {
  const founder = await signUpFounder(firstUrl, { timeZone: zoneAtMidday() });
  const childId = (await addRow(founder, 'children')).id;
  const task = await addRow(founder, 'tasks', { childId, points: 10 });
  const { today } = await founder.post('/instances/ensure');
  const via = (url) => clientOf(url, founder.token);
  return {
    founder,
    childId,
    today,
    via,
    mark: (url, status = 'done', at?) => sendMark(via(url), task.id, today, status, at),
    balance: async (url) => (await syncAll(via(url))).children[0].pointsBalance,
  };
}
