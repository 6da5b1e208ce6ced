import { createNoticeStore } from '../../src/state/noticeStore';
import { FakeHostClock } from '../fakes/FakeHostClock';

test('dismisses a notice after 4.5 s', () => {
  const hostClock = new FakeHostClock();
  const store = createNoticeStore(hostClock);

  store.getState().showNotice({ message: 'Saved' });
  hostClock.advanceTime(4500);

  expect(store.getState().notice).toBeNull();
});

test('restarts the timeout for a notice that replaces another', () => {
  const hostClock = new FakeHostClock();
  const store = createNoticeStore(hostClock);
  store.getState().showNotice({ message: 'First' });
  hostClock.advanceTime(4000);

  store.getState().showNotice({ message: 'Second' });
  hostClock.advanceTime(4000);

  expect(store.getState().notice).toEqual({ message: 'Second' });
});
