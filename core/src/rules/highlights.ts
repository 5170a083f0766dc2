import type { TaskInstance } from '../model/entities';
import { areaTalliesOf, type AreaTally, type Tally } from './tallies';

/** Fewer tasks than this say nothing about an area. */
const MIN_EVIDENCE = 5;
/** From this share of its tasks done, an area needs no support. */
const DOING_WELL = 0.9;

/** Areas that tie are all named. */
export interface AreaHighlights {
  strongest: AreaTally[];
  toSupport: AreaTally[];
}

const rateOf = ({ done, scheduled }: Tally): number => done / scheduled;

/** Goes by the tasks that are done, and those whose day ended after a fair chance. */
export function areaHighlightsOf(instances: readonly TaskInstance[]): AreaHighlights | null {
  const settled = instances.filter(
    ({ status, excused }) => status === 'done' || (status === 'missed' && !excused),
  );
  const areas = areaTalliesOf(settled).filter(({ scheduled }) => scheduled >= MIN_EVIDENCE);
  const [lowest, highest] = [Math.min(...areas.map(rateOf)), Math.max(...areas.map(rateOf))];
  if (lowest >= DOING_WELL || lowest === highest) return null;
  return {
    strongest: areas.filter((area) => rateOf(area) === highest),
    toSupport: areas.filter((area) => rateOf(area) === lowest),
  };
}
