import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { PatchWriter } from '../../src/state/PatchWriter';

function createWriterFixture() {
  const writePatch = jest.fn().mockResolvedValue(undefined);
  const onError = jest.fn();
  return { writer: new PatchWriter(writePatch, onError), writePatch, onError };
}

test('merges the patches that arrive during a write into one write', async () => {
  const { writer, writePatch } = createWriterFixture();

  writer.enqueuePatch({ volume: 1 });
  writer.enqueuePatch({ volume: 2 });
  writer.enqueuePatch({ volume: 3, theme: 'pink' });
  await flushMicrotasks();

  expect(writePatch.mock.calls).toEqual([[{ volume: 1 }], [{ volume: 3, theme: 'pink' }]]);
});

test('reports a patch as unsaved during its write', () => {
  const { writer } = createWriterFixture();

  writer.enqueuePatch({ volume: 1 });

  expect(writer.getUnsavedPatch()).toEqual({ volume: 1 });
});

test('reports nothing as unsaved after the write', async () => {
  const { writer } = createWriterFixture();

  writer.enqueuePatch({ volume: 1 });
  await flushMicrotasks();

  expect(writer.getUnsavedPatch()).toEqual({});
});

test('passes the error of a failed write to onError', async () => {
  const { writer, writePatch, onError } = createWriterFixture();
  writePatch.mockRejectedValueOnce(new Error('disk full'));

  writer.enqueuePatch({ volume: 1 });
  await flushMicrotasks();

  expect(onError.mock.calls).toEqual([[new Error('disk full')]]);
});

test('includes the patch of a failed write in the next write', async () => {
  const { writer, writePatch } = createWriterFixture();
  writePatch.mockRejectedValueOnce(new Error('disk full'));
  writer.enqueuePatch({ volume: 1 });
  await flushMicrotasks();

  writer.enqueuePatch({ theme: 'pink' });

  expect(writePatch).toHaveBeenLastCalledWith({ volume: 1, theme: 'pink' });
});
