import {
  insertCustomSound,
  insertTake,
  openStorageWithVideo,
  openTestStorage,
} from '../support/storageFixtures';

// Titles and sound names are left out, because start-up names the media that it restores.
const SNAPSHOT_QUERIES = [
  'SELECT id, file_uri, thumb_uri, duration_ms FROM videos ORDER BY id',
  'SELECT id, file_uri, duration_ms FROM custom_sounds ORDER BY id',
  'SELECT * FROM takes',
  'SELECT * FROM take_passes',
  'SELECT * FROM tap_events',
  'SELECT * FROM reference_ranges',
  'SELECT * FROM reference_notes',
  'SELECT * FROM note_styles',
  'SELECT * FROM pending_deletions',
];

/** Stores one video with one take, and one custom sound that flicks use. */
async function prepareFixture(scenario) {
  const fixture = await openStorageWithVideo();
  await insertTake(fixture, { take: { id: 'take-1' } });
  await insertCustomSound(fixture, { id: 'sound-1' });
  await fixture.storage.preferences.updateNoteStyle('flick', { soundRef: 'sound-1' });
  await scenario.prepare?.(fixture);
  fixture.services.failures.reset();
  return fixture;
}

async function createSnapshotAfterRestart({ services }) {
  services.failures.reset();
  await openTestStorage(services);
  return JSON.stringify({
    paths: services.fileStore.listDocumentPaths(),
    tables: SNAPSHOT_QUERIES.map((sql) => services.database.queryRows(sql)),
  });
}

/**
 * Runs `scenario` once for each of its file and database steps with a fault there, and once with
 * the fault after its last step. Each run ends in a restart. Returns the distinct outcomes as
 * "how the call ended: stored state". The state is `complete`, `unchanged`, or else spelled out.
 */
export async function listFaultOutcomes(scenario, faultMethod: 'failAtStep' | 'failFromStep') {
  const faultlessFixture = await prepareFixture(scenario);
  await scenario.run(faultlessFixture);
  const stepCount = faultlessFixture.services.failures.operationCount;
  const stateNamesBySnapshot = new Map([
    [await createSnapshotAfterRestart(await prepareFixture(scenario)), 'unchanged'],
    [await createSnapshotAfterRestart(faultlessFixture), 'complete'],
  ]);

  const outcomes = new Set();
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
    const fixture = await prepareFixture(scenario);
    fixture.services.failures[faultMethod](stepIndex);
    const settlement = await scenario.run(fixture).then(
      () => 'resolved',
      () => 'rejected',
    );
    const snapshot = await createSnapshotAfterRestart(fixture);
    const state = stateNamesBySnapshot.get(snapshot) ?? `step ${stepIndex} left ${snapshot}`;
    outcomes.add(`${faultMethod === 'failFromStep' ? 'killed' : settlement}: ${state}`);
  }
  return [...outcomes].sort();
}
