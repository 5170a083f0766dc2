import { getExport } from '../api/account';
import { useClockStore } from '../store/clockStore';
import { shareJsonFile } from './device/jsonFile';

export async function downloadFamilyData(): Promise<void> {
  const json = JSON.stringify(await getExport(), null, 2);
  await shareJsonFile(`aile-panosu-${useClockStore.getState().today}.json`, json);
}
