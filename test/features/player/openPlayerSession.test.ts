import { openPlayerSession } from '../../../src/features/player/openPlayerSession';
import { createPracticeStore } from '../../../src/state/practiceStore';
import { startRuntime } from '../../../src/state/startRuntime';
import { VIDEO_ID } from '../../support/buildVideo';
import { insertTake, openStorageWithVideo } from '../../support/storageFixtures';
import { buildReferenceChart } from '../../support/takeBuilders';

/** Saves reference notes during playback, with two more takes than that write judges. */
async function saveChartDuringPlayback() {
  const fixture = await openStorageWithVideo();
  const { services } = fixture;
  for (let index = 0; index < 12; index++) await insertTake(fixture);
  const { runtime } = await startRuntime(services, jest.fn());
  const practiceStore = await createPracticeStore(runtime.storage, VIDEO_ID, jest.fn());
  const playerSession = openPlayerSession(services, runtime, practiceStore);
  await services.hostClock.advanceTimeAsync(0);
  playerSession.session.controller.play();
  await runtime.storage.references.saveChart(VIDEO_ID, buildReferenceChart([1000]));
  return { services, playerSession };
}

async function countStaleSummaries({ hostClock, database }) {
  await hostClock.advanceTimeAsync(0);
  return database.queryRows('SELECT id FROM takes WHERE has_stale_summary').length;
}

test('judges no earlier take during playback', async () => {
  const { services } = await saveChartDuringPlayback();

  expect(await countStaleSummaries(services)).toBe(2);
});

test.each([
  ['a pause', ({ session }) => session.controller.pause()],
  ['dispose', ({ dispose }) => dispose()],
])('judges the remaining takes after %s', async (_, endPlayback) => {
  const { services, playerSession } = await saveChartDuringPlayback();

  endPlayback(playerSession);

  expect(await countStaleSummaries(services)).toBe(0);
});
