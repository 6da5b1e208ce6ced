import fc from 'fast-check';

import { GestureTracker } from '../../src/playback/GestureTracker';
import { FakeHostClock } from '../fakes/FakeHostClock';

function createTrackerFixture() {
  const hostClock = new FakeHostClock();
  const frame = { pageXPt: 100, pageYPt: 50, widthPt: 400, heightPt: 200 };
  const tracker = new GestureTracker(hostClock, frame);
  const events = [];
  tracker.subscribe((event) => events.push(event));
  const sendTouch = (phase, hostTimeMs, { pageXPt = 300, pageYPt = 150, touchId = 0 } = {}) =>
    tracker.trackTouch({ touchId, phase, pageXPt, pageYPt, hostTimeMs });
  const listSteps = () => events.map(({ phase, type }) => `${phase} ${type}`);
  return { hostClock, tracker, events, sendTouch, listSteps };
}

test.each([
  { distancePt: 0, moveMs: 10, releaseMs: 199, type: 'tap' },
  { distancePt: 0, moveMs: 10, releaseMs: 200, type: 'hold' },
  { distancePt: 30, moveMs: 100, releaseMs: 120, type: 'tap' },
  { distancePt: 31, moveMs: 150, releaseMs: 160, type: 'flick' },
  { distancePt: 31, moveMs: 151, releaseMs: 160, type: 'tap' },
  { distancePt: 31, moveMs: 100, releaseMs: 900, type: 'flick' },
  { distancePt: 90, moveMs: 300, releaseMs: 900, type: 'hold' },
])(
  'classifies $distancePt pt at $moveMs ms, released at $releaseMs ms, as a $type',
  ({ distancePt, moveMs, releaseMs, type }) => {
    const { events, sendTouch } = createTrackerFixture();

    sendTouch('start', 0);
    sendTouch('move', moveMs, { pageXPt: 300 + distancePt });
    sendTouch('end', releaseMs, { pageXPt: 300 + distancePt });

    expect(events.at(-1)).toMatchObject({ phase: 'end', type });
  },
);

test.each([
  { pageXPt: 340, pageYPt: 150, flickAngleDeg: 0 },
  { pageXPt: 340, pageYPt: 110, flickAngleDeg: 45 },
  { pageXPt: 300, pageYPt: 110, flickAngleDeg: 90 },
  { pageXPt: 260, pageYPt: 150, flickAngleDeg: 180 },
  { pageXPt: 300, pageYPt: 190, flickAngleDeg: 270 },
])('reads a $flickAngleDeg° flick from the release position', ({ flickAngleDeg, ...position }) => {
  const { events, sendTouch } = createTrackerFixture();

  sendTouch('start', 0);
  sendTouch('end', 40, position);

  expect(events[1]).toMatchObject({ phase: 'recognize', type: 'flick', flickAngleDeg });
});

test.each([
  { pageXPt: 200, pageYPt: 200, x: 0.25, y: 0.75 },
  { pageXPt: 0, pageYPt: 900, x: 0, y: 1 },
])('maps the page point ($pageXPt, $pageYPt) to ($x, $y)', ({ x, y, ...position }) => {
  const { events, sendTouch } = createTrackerFixture();

  sendTouch('start', 0, position);

  expect(events[0]).toMatchObject({ x, y });
});

test('keeps its frame when a hidden pad measures as empty', () => {
  const { tracker, events, sendTouch } = createTrackerFixture();

  tracker.updateFrame({ pageXPt: 0, pageYPt: 0, widthPt: 0, heightPt: 0 });
  sendTouch('start', 0);

  expect(events[0]).toMatchObject({ x: 0.5, y: 0.5 });
});

test('recognizes a hold 200 ms after the timestamp of a touch delivered late', () => {
  const { hostClock, listSteps, sendTouch } = createTrackerFixture();

  hostClock.advanceTime(40);
  sendTouch('start', 0);
  hostClock.advanceTime(160);

  expect(listSteps()).toEqual(['start tap', 'recognize hold']);
});

test('ends as a tap when a release at 190 ms arrives after the hold timer', () => {
  const { hostClock, listSteps, sendTouch } = createTrackerFixture();

  sendTouch('start', 0);
  hostClock.advanceTime(220);
  sendTouch('end', 190);

  expect(listSteps()).toEqual(['start tap', 'recognize hold', 'end tap']);
});

test('ends as a flick when a movement at 140 ms arrives after the hold timer', () => {
  const { hostClock, listSteps, sendTouch } = createTrackerFixture();

  sendTouch('start', 0);
  hostClock.advanceTime(220);
  sendTouch('end', 140, { pageXPt: 350 });

  expect(listSteps()).toEqual(['start tap', 'recognize hold', 'move hold', 'end flick']);
});

test('classifies simultaneous fingers separately', () => {
  const { listSteps, sendTouch } = createTrackerFixture();

  sendTouch('start', 0, { touchId: 0 });
  sendTouch('start', 0, { touchId: 1 });
  sendTouch('start', 0, { touchId: 2 });
  sendTouch('end', 60, { touchId: 1, pageYPt: 100 });
  sendTouch('end', 80, { touchId: 2 });
  sendTouch('end', 500, { touchId: 0 });

  expect(listSteps().slice(-3)).toEqual(['end flick', 'end tap', 'end hold']);
});

test('ends a hold on cancel', () => {
  const { hostClock, listSteps, sendTouch } = createTrackerFixture();

  sendTouch('start', 0);
  hostClock.advanceTime(300);
  sendTouch('cancel', 300);

  expect(listSteps()).toEqual(['start tap', 'recognize hold', 'end hold']);
});

test('ends the previous gesture when its touchId starts again', () => {
  const { listSteps, sendTouch } = createTrackerFixture();

  sendTouch('start', 0);
  sendTouch('start', 100);

  expect(listSteps()).toEqual(['start tap', 'end tap', 'start tap']);
});

test('ignores a repeated position', () => {
  const { listSteps, sendTouch } = createTrackerFixture();

  sendTouch('start', 0);
  sendTouch('move', 10);

  expect(listSteps()).toEqual(['start tap']);
});

/** Returns the phases that `touches` produce, grouped by gesture, each followed by a space. */
function trackPhases(touches) {
  const { hostClock, tracker, events, sendTouch } = createTrackerFixture();
  for (const { phase, delayMs, ...touch } of touches) {
    hostClock.advanceTime(delayMs);
    sendTouch(phase, hostClock.getHostTimeMs(), touch);
  }
  tracker.endAllGestures();
  hostClock.advanceTime(1000);
  return events
    .toSorted((left, right) => left.gestureId - right.gestureId)
    .map(({ phase }) => `${phase} `)
    .join('');
}

test('emits a complete sequence for every gesture of ten fingers in any order', () => {
  const touchArbitrary = fc.record({
    touchId: fc.nat(9),
    phase: fc.constantFrom('start', 'move', 'end', 'cancel'),
    pageXPt: fc.integer({ min: 270, max: 330 }),
    delayMs: fc.nat(60),
  });

  const property = fc.property(fc.array(touchArbitrary, { minLength: 60 }), (touches) => {
    expect(trackPhases(touches)).toMatch(/^(start (move )*(recognize (move )*)?end )*$/);
  });

  fc.assert(property, { seed: 1, numRuns: 100 });
});
