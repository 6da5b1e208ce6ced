import { importSound } from '../../src/storage/import/importSound';
import { importVideo } from '../../src/storage/import/importVideo';
import { buildVideoFile } from '../fakes/FakeFile';
import { VIDEO_ID } from '../support/buildVideo';
import { openTestStorage } from '../support/storageFixtures';
import {
  buildReferenceChart,
  buildTakeConditions,
  buildTakePass,
  buildTapEvents,
} from '../support/takeBuilders';
import { listFaultOutcomes } from './listFaultOutcomes';

const BATCH = { passes: [buildTakePass()], events: buildTapEvents([1010, 2010]) };

async function beginSecondTake({ storage }) {
  await storage.takes.beginTake('take-2', buildTakeConditions());
  await storage.takes.appendToTake('take-2', BATCH);
}

const SCENARIOS = [
  {
    name: 'importing a picked video',
    run: ({ services, storage }) =>
      importVideo(services, storage, {
        ...services.videoPicker.createPickedVideo(),
        isTemporary: true,
      }),
  },
  {
    name: 'importing the sample song',
    run: async ({ services, storage }) => {
      const uri = await services.loadAssetUri('sample-song');
      const source = { uri, fileName: 'Sample', widthPx: 0, heightPx: 0, isTemporary: false };
      await importVideo(services, storage, source);
    },
  },
  {
    name: 'adding a sound',
    run: ({ services, storage }) =>
      importSound(services, storage, services.soundPicker.createPickedSound()),
  },
  {
    name: 'storing a batch of a recording',
    prepare: beginSecondTake,
    run: ({ storage }) => storage.takes.appendToTake('take-2', BATCH),
  },
  {
    name: 'saving reference notes',
    run: ({ storage }) => storage.references.saveChart(VIDEO_ID, buildReferenceChart([990])),
  },
  { name: 'deleting a video', run: ({ storage }) => storage.videos.deleteVideo(VIDEO_ID) },
  { name: 'deleting a take', run: ({ storage }) => storage.takes.deleteTake('take-1') },
  {
    name: 'deleting a sound in use',
    run: ({ storage }) => storage.customSounds.deleteSound('sound-1'),
  },
];

/** A restart completes these even when they were never started. */
const SELF_COMPLETING_SCENARIOS = [
  {
    name: 'finalizing a take',
    prepare: beginSecondTake,
    run: ({ storage }) => storage.takes.finalizeTake('take-2'),
  },
  {
    name: 'start-up recovery',
    prepare: async ({ services, storage }) => {
      await beginSecondTake({ storage });
      services.fileStore.addFile('staging/partial.mp4', buildVideoFile());
      services.fileStore.addFile('videos/without-row.mp4', buildVideoFile());
      services.failures.failOnce(/^deleteFile/);
      await storage.customSounds.deleteSound('sound-1');
    },
    run: ({ services }) => openTestStorage(services),
  },
  {
    name: 'start-up on an emptied database file',
    prepare: ({ services }) => services.database.replaceFile(new Uint8Array()),
    run: ({ services }) => openTestStorage(services),
  },
];

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each(SCENARIOS)('$name', (scenario) => {
  test('is complete if it resolves, or unchanged if it rejects, when any step fails', async () => {
    const outcomes = await listFaultOutcomes(scenario, 'failAtStep');

    expect(outcomes).toEqual(['rejected: unchanged', 'resolved: complete']);
  });

  test('is atomic when the process is killed at any step', async () => {
    const outcomes = await listFaultOutcomes(scenario, 'failFromStep');

    expect(outcomes).toEqual(['killed: complete', 'killed: unchanged']);
  });
});

test.each(SELF_COMPLETING_SCENARIOS)(
  'a restart completes $name after a kill at any step',
  async (scenario) => {
    expect(await listFaultOutcomes(scenario, 'failFromStep')).toEqual(['killed: complete']);
  },
);

test.each(SELF_COMPLETING_SCENARIOS)(
  'a restart completes $name after any one step fails',
  async (scenario) => {
    expect(await listFaultOutcomes(scenario, 'failAtStep')).toEqual([
      'rejected: complete',
      'resolved: complete',
    ]);
  },
);
