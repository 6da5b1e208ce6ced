import { VIDEO_ID } from '../../support/buildVideo';
import { insertTake, openStorageWithVideo } from '../../support/storageFixtures';
import { buildReferenceChart, buildTapEvents } from '../../support/takeBuilders';

const CHART = buildReferenceChart([1000, 2000.5, 3000], { sourceTakeId: 'take-1' });
const CHART_WITHOUT_SOURCE = buildReferenceChart([1000, 2000.5, 3000], { sourceTakeId: null });

/** Stores a take whose taps are 50 ms later than the notes of CHART. */
async function openStorageWithLateTake() {
  const fixture = await openStorageWithVideo();
  await insertTake(fixture, {
    take: { id: 'take-1', loopStartS: 0, loopEndS: 10 },
    events: buildTapEvents([1050, 2050.5, 3050]),
  });
  return fixture;
}

async function readSummary(storage) {
  return (await storage.takes.getTakeDetail('take-1')).take.summary;
}

test('replaces the whole chart', async () => {
  const { storage } = await openStorageWithLateTake();
  await storage.references.saveChart(VIDEO_ID, buildReferenceChart([7000]));

  await storage.references.saveChart(VIDEO_ID, CHART);

  expect(await storage.references.getChart(VIDEO_ID)).toEqual(CHART);
});

test('judges earlier takes against a saved chart', async () => {
  const { storage } = await openStorageWithLateTake();

  await storage.references.saveChart(VIDEO_ID, CHART_WITHOUT_SOURCE);

  expect(await readSummary(storage)).toMatchObject({
    meanOffsetVideoMs: 50,
    bestFullComboSpeedPct: 100,
  });
});

test('withdraws a full combo that a stricter hit window excludes', async () => {
  const { storage } = await openStorageWithLateTake();
  await storage.references.saveChart(VIDEO_ID, CHART_WITHOUT_SOURCE);

  await storage.preferences.updateSettings({ hitWindowRealMs: 40 });

  expect((await readSummary(storage)).bestFullComboSpeedPct).toBeNull();
});

test('stores no chart when a summary cannot be stored', async () => {
  const { services, storage } = await openStorageWithLateTake();
  services.failures.failOnce(/set "summary"/);

  await expect(storage.references.saveChart(VIDEO_ID, CHART)).rejects.toThrow();

  expect(await storage.references.getChart(VIDEO_ID)).toEqual({ ranges: [], notes: [] });
});

test('keeps the notes when their source take is deleted', async () => {
  const { storage } = await openStorageWithLateTake();
  await storage.references.saveChart(VIDEO_ID, CHART);

  await storage.takes.deleteTake('take-1');

  expect(await storage.references.getChart(VIDEO_ID)).toEqual(CHART_WITHOUT_SOURCE);
});

test('saves a chart whose source take is already deleted', async () => {
  const { storage } = await openStorageWithVideo();

  await storage.references.saveChart(VIDEO_ID, CHART);

  expect(await storage.references.getChart(VIDEO_ID)).toEqual(CHART_WITHOUT_SOURCE);
});
