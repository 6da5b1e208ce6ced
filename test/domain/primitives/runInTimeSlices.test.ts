import { runInTimeSlices } from '../../../src/domain/primitives/runInTimeSlices';

function createFixture() {
  let hostTimeMs = 0;
  const releaseTimesMs = [];
  const scheduler = {
    getHostTimeMs: () => hostTimeMs,
    waitForNextSlice: async () => releaseTimesMs.push(hostTimeMs),
  };
  function* runMillisecondSteps(stepCount) {
    for (let index = 0; index < stepCount; index += 1) {
      hostTimeMs += 1;
      yield;
    }
    return stepCount;
  }
  return { scheduler, releaseTimesMs, runMillisecondSteps };
}

test('resolves with the result of the task', async () => {
  const { scheduler, runMillisecondSteps } = createFixture();

  expect(await runInTimeSlices(runMillisecondSteps(12), scheduler)).toBe(12);
});

test('releases the thread after each 4 ms of steps', async () => {
  const { scheduler, releaseTimesMs, runMillisecondSteps } = createFixture();

  await runInTimeSlices(runMillisecondSteps(12), scheduler);

  expect(releaseTimesMs).toEqual([4, 8, 12]);
});

test('rejects with the error of the task', async () => {
  function* throwAfterStep() {
    yield;
    throw new Error('step failed');
  }

  await expect(runInTimeSlices(throwAfterStep(), createFixture().scheduler)).rejects.toThrow(
    'step failed',
  );
});
