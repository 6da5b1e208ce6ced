import { createTouchHandlers } from '../../src/platform/createTouchHandlers';
import { FakeHostClock } from '../fakes/FakeHostClock';

const PAD_TAG = 7;
const BUTTON_TAG = 9;
const PAD_WIDTH_PT = 300;

function createTouchFixture() {
  const hostClock = new FakeHostClock();
  hostClock.advanceTime(5000);
  const touches = [];
  const handlers = createTouchHandlers(
    hostClock,
    (touch) => touches.push(touch),
    ({ pageXPt }) => pageXPt <= PAD_WIDTH_PT,
  );
  return { touches, handlers };
}

function buildEvent(...touches) {
  const defaults = { identifier: 0, pageX: 10, pageY: 20, timestamp: 4970, target: PAD_TAG };
  const changedTouches = touches.map((touch) => ({ ...defaults, ...touch }));
  return { nativeEvent: { target: PAD_TAG, changedTouches } };
}

test('reports a touch at its OS timestamp, in page coordinates', () => {
  const { handlers, touches } = createTouchFixture();

  handlers.onTouchStart(buildEvent({ timestamp: 4970, locationX: 999 }));

  expect(touches).toEqual([
    { touchId: 0, phase: 'start', pageXPt: 10, pageYPt: 20, hostTimeMs: 4970 },
  ]);
});

test.each([0, 3999, 5021, 1_800_000_000_000, NaN])(
  'replaces the implausible timestamp %d with the current host time',
  (timestamp) => {
    const { handlers, touches } = createTouchFixture();

    handlers.onTouchStart(buildEvent({ timestamp }));

    expect(touches).toMatchObject([{ hostTimeMs: 5000 }]);
  },
);

test("ignores another view's finger in an iOS event", () => {
  const { handlers, touches } = createTouchFixture();
  const event = buildEvent({ identifier: 1 }, { identifier: 2, target: BUTTON_TAG });

  handlers.onTouchStart(event);
  handlers.onTouchEnd(event);

  expect(touches).toMatchObject([
    { touchId: 1, phase: 'start' },
    { touchId: 1, phase: 'end' },
  ]);
});

test('ignores a finger that Android sends from outside the view', () => {
  const { handlers, touches } = createTouchFixture();
  handlers.onTouchStart(buildEvent({ identifier: 0 }));

  handlers.onTouchStart(buildEvent({ identifier: 1, pageX: 350 }));
  handlers.onTouchEnd(buildEvent({ identifier: 1, pageX: 350 }));

  expect(touches).toMatchObject([{ touchId: 0, phase: 'start' }]);
});

test('reports one move when Android repeats it for every finger', () => {
  const { handlers, touches } = createTouchFixture();
  handlers.onTouchStart(buildEvent({ identifier: 0 }, { identifier: 1 }));
  const moveEvent = buildEvent({ identifier: 0 }, { identifier: 1, pageX: 50 });

  handlers.onTouchMove(moveEvent);
  handlers.onTouchMove(moveEvent);

  expect(touches.slice(2)).toMatchObject([{ touchId: 1, phase: 'move', pageXPt: 50 }]);
});

test('cancels every finger when the system cancels one', () => {
  const { handlers, touches } = createTouchFixture();
  handlers.onTouchStart(buildEvent({ identifier: 0 }, { identifier: 1 }));

  handlers.onTouchCancel(buildEvent({ identifier: 0 }));
  handlers.onTouchEnd(buildEvent({ identifier: 1 }));

  expect(touches.slice(2)).toMatchObject([
    { touchId: 0, phase: 'cancel' },
    { touchId: 1, phase: 'cancel' },
  ]);
});
