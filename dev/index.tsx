import '@expo/metro-runtime';

import { registerApp } from '../src/registerApp';
import { suppressClicksAfterDrags } from './adapters/suppressClicksAfterDrags';
import { createBrowserServices } from './createBrowserServices';
import { applyScenarios } from './scenarios/applyScenarios';

async function startPreview(): Promise<void> {
  suppressClicksAfterDrags();
  const scenarioList = new URLSearchParams(location.search).get('scenario');
  const scenarioNames = scenarioList ? scenarioList.split(',') : [];
  registerApp(applyScenarios(await createBrowserServices(), scenarioNames));
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  console.error(error);
});
