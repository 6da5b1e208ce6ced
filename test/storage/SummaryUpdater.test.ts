import { VIDEO_ID } from '../support/buildVideo';
import { insertTake, openStorageWithVideo, openTestStorage } from '../support/storageFixtures';
import { buildReferenceChart, buildTapEvents } from '../support/takeBuilders';

/** A tap at 1010 ms is 10 ms after its beat and 30 ms after this note. */
const CHART = buildReferenceChart([980]);

async function openSuspendedStorage({ takeCount = 25, eventCount = 1 } = {}) {
  const fixture = await openStorageWithVideo();
  const events = buildTapEvents(new Array(eventCount).fill(1010));
  for (let index = 0; index < takeCount; index++) await insertTake(fixture, { events });
  fixture.storage.summaryUpdater.setSuspended(true);
  return fixture;
}

async function resumeUpdater({ services, storage }) {
  storage.summaryUpdater.setSuspended(false);
  await services.hostClock.advanceTimeAsync(0);
}

async function countTakesByMeanOffset({ storage }) {
  const counts = {};
  for (const { summary } of await storage.takes.listTakes(VIDEO_ID)) {
    counts[summary.meanOffsetVideoMs] = (counts[summary.meanOffsetVideoMs] ?? 0) + 1;
  }
  return counts;
}

test('recomputes only ten short takes in the write', async () => {
  const fixture = await openSuspendedStorage();

  await fixture.storage.references.saveChart(VIDEO_ID, CHART);
  await fixture.services.hostClock.advanceTimeAsync(0);

  expect(await countTakesByMeanOffset(fixture)).toEqual({ 30: 10, 10: 15 });
});

test('recomputes only the newest long take in the write', async () => {
  const { storage } = await openSuspendedStorage({ takeCount: 2, eventCount: 2000 });

  await storage.references.saveChart(VIDEO_ID, CHART);

  expect(await storage.takes.listTakes(VIDEO_ID)).toMatchObject([
    { name: 'Take 2', summary: { meanOffsetVideoMs: 30 } },
    { name: 'Take 1', summary: { meanOffsetVideoMs: 10 } },
  ]);
});

test('recomputes the other takes in the background', async () => {
  const fixture = await openSuspendedStorage();
  await resumeUpdater(fixture);

  await fixture.storage.references.saveChart(VIDEO_ID, CHART);
  await fixture.services.hostClock.advanceTimeAsync(0);

  expect(await countTakesByMeanOffset(fixture)).toEqual({ 30: 25 });
});

test('lets a read run between two batches', async () => {
  const fixture = await openSuspendedStorage();
  await resumeUpdater(fixture);

  await fixture.storage.references.saveChart(VIDEO_ID, CHART);

  expect(await countTakesByMeanOffset(fixture)).toEqual({ 30: 20, 10: 5 });
});

test('ends with the latest of two overlapping changes', async () => {
  const fixture = await openSuspendedStorage();
  await resumeUpdater(fixture);

  await fixture.storage.references.saveChart(VIDEO_ID, CHART);
  await fixture.storage.references.saveChart(VIDEO_ID, buildReferenceChart([960]));
  await fixture.services.hostClock.advanceTimeAsync(0);

  expect(await countTakesByMeanOffset(fixture)).toEqual({ 50: 25 });
});

test('reports the takes once when a suspended update finishes', async () => {
  const fixture = await openSuspendedStorage();
  await fixture.storage.references.saveChart(VIDEO_ID, CHART);
  const topics = [];
  fixture.storage.subscribeToChanges((topic) => topics.push(topic));

  await resumeUpdater(fixture);

  expect(topics).toEqual(['takes']);
});

test('continues after a restart', async () => {
  const { services, storage } = await openSuspendedStorage();
  await storage.references.saveChart(VIDEO_ID, CHART);

  const restarted = await openTestStorage(services);
  await services.hostClock.advanceTimeAsync(0);

  expect(await countTakesByMeanOffset(restarted)).toEqual({ 30: 25 });
});

test('repeats a failed batch when it next resumes', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const fixture = await openSuspendedStorage();
  await fixture.storage.references.saveChart(VIDEO_ID, CHART);
  fixture.services.failures.failOnce(/^commit/);
  await resumeUpdater(fixture);

  await resumeUpdater(fixture);

  expect(await countTakesByMeanOffset(fixture)).toEqual({ 30: 25 });
});
