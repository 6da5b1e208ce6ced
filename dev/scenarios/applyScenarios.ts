import type { Services } from '../../src/services/Services';
import { DATABASE_SCENARIOS } from './databaseScenarios';
import { DEVICE_SCENARIOS } from './deviceScenarios';
import { LIBRARY_SCENARIOS } from './libraryScenarios';
import { QUERY_SCENARIOS } from './queryScenarios';
import { TIMER_SCENARIOS } from './timerScenarios';

const SCENARIOS = new Map(
  Object.entries({
    ...DEVICE_SCENARIOS,
    ...DATABASE_SCENARIOS,
    ...LIBRARY_SCENARIOS,
    ...QUERY_SCENARIOS,
    ...TIMER_SCENARIOS,
  }),
);

/** Applies the scenarios of `?scenario=NAME[,NAME]` in order. They last until the page reloads. */
export function applyScenarios(baseServices: Services, scenarioNames: string[]): Services {
  return scenarioNames.reduce((services, name) => {
    const scenario = SCENARIOS.get(name);
    if (scenario === undefined) {
      const knownNames = [...SCENARIOS.keys()].join(', ');
      throw new RangeError(`scenario must be one of ${knownNames}, got "${name}"`);
    }
    return { ...services, ...scenario(services) };
  }, baseServices);
}
