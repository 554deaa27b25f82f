import { registerRootComponent } from 'expo';

import { installBrowserPolyfills } from './browserPolyfills';
import { DevRoot } from './dev-root';
import { IS_BROWSER } from './devServices';
import { SCENARIO_NAMES, type ScenarioName } from './scenarios';

/** Reads `?scenario=` and removes it from the URL, so that a reload keeps what was saved. */
function consumeScenarioParameter(): ScenarioName | undefined {
  const url = new URL(window.location.href);
  const scenarioName = SCENARIO_NAMES.find((name) => name === url.searchParams.get('scenario'));
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
  return scenarioName;
}

if (IS_BROWSER) installBrowserPolyfills();
const initialScenarioName = IS_BROWSER ? consumeScenarioParameter() : undefined;

registerRootComponent(() => <DevRoot initialScenarioName={initialScenarioName} />);
