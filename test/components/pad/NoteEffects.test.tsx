import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import { NoteEffects } from '../../../src/components/pad/NoteEffects';
import { DEFAULT_NOTE_STYLES } from '../../../src/domain/pad/noteStyle';
import { RuntimeContext } from '../../../src/state/useRuntime';

const HIDDEN = { includeHiddenElements: true };
const FRAME_DURATION_MS = 17;

async function renderEffects(tapStyle = {}) {
  jest.useFakeTimers();
  const noteStyles = { ...DEFAULT_NOTE_STYLES, tap: { ...DEFAULT_NOTE_STYLES.tap, ...tapStyle } };
  const effectsRef = createRef();
  const onRender = jest.fn();
  await render(
    <RuntimeContext value={{ preferencesStore: createStore(() => ({ noteStyles })) }}>
      <Profiler id="effects" onRender={onRender}>
        <NoteEffects ref={effectsRef} />
      </Profiler>
    </RuntimeContext>,
  );
  await fireEvent(screen.getByTestId('note-effects', HIDDEN), 'layout', {
    nativeEvent: { layout: { width: 400, height: 200 } },
  });
  onRender.mockClear();

  async function showGesture(phase, overrides = {}) {
    const defaults = { gestureId: 0, type: 'tap', x: 0.25, y: 0.75, flickAngleDeg: null };
    effectsRef.current.showGesture({ ...defaults, phase, ...overrides });
    await advanceAnimations(FRAME_DURATION_MS);
  }
  return { onRender, showGesture };
}

function advanceAnimations(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the type and center of each visible effect. */
function listVisibleEffects() {
  return screen
    .getAllByTestId(/^note-effect-/, HIDDEN)
    .map((view) => ({ type: view.props.testID.split('-').at(-1), ...getAnimatedStyle(view) }))
    .filter(({ opacity }) => opacity > 0)
    .map(({ type, width, transform: [{ translateX }, { translateY }] }) => ({
      type,
      xPt: Math.round(translateX + width / 2),
      yPt: Math.round(translateY + width / 2),
    }));
}

test('shows an effect under each finger of a chord', async () => {
  const { showGesture } = await renderEffects();

  await showGesture('start', { gestureId: 0, x: 0.25, y: 0.75 });
  await showGesture('start', { gestureId: 1, x: 0.75, y: 0.25 });

  expect(listVisibleEffects()).toEqual([
    { type: 'tap', xPt: 100, yPt: 150 },
    { type: 'tap', xPt: 300, yPt: 50 },
  ]);
});

test.each([
  { animMs: 250, visibleCount: 0 },
  { animMs: 1000, visibleCount: 1 },
])('shows $visibleCount taps of $animMs ms after 500 ms', async ({ animMs, visibleCount }) => {
  const { showGesture } = await renderEffects({ animMs });

  await showGesture('start');
  await showGesture('end');
  await advanceAnimations(500);

  expect(listVisibleEffects()).toHaveLength(visibleCount);
});

test('keeps a 50 ms tap effect visible until a hold can take over', async () => {
  const { showGesture } = await renderEffects({ animMs: 50 });

  await showGesture('start');
  await advanceAnimations(180);

  expect(listVisibleEffects()).toEqual([{ type: 'tap', xPt: 100, yPt: 150 }]);
});

test.each([
  { flickAngleDeg: 0, xPt: 180, yPt: 150 },
  { flickAngleDeg: 90, xPt: 100, yPt: 70 },
])('moves a flick along $flickAngleDeg°', async ({ flickAngleDeg, xPt, yPt }) => {
  const { showGesture } = await renderEffects();

  await showGesture('start');
  await showGesture('recognize', { type: 'flick', flickAngleDeg });
  await advanceAnimations(215);

  expect(listVisibleEffects()).toEqual([{ type: 'flick', xPt, yPt }]);
});

test('keeps a hold under its finger', async () => {
  const { showGesture } = await renderEffects();

  await showGesture('start');
  await showGesture('recognize', { type: 'hold' });
  await advanceAnimations(2000);
  await showGesture('move', { type: 'hold', x: 0.5, y: 0.25 });

  expect(listVisibleEffects()).toEqual([{ type: 'hold', xPt: 200, yPt: 50 }]);
});

test.each(['hold', 'tap'])('fades out a hold whose final type is %s', async (type) => {
  const { showGesture } = await renderEffects();

  await showGesture('start');
  await showGesture('recognize', { type: 'hold' });
  await showGesture('end', { type });
  await advanceAnimations(300);

  expect(listVisibleEffects()).toEqual([]);
});

test('does not render during a gesture', async () => {
  const { onRender, showGesture } = await renderEffects();

  await showGesture('start');
  await showGesture('recognize', { type: 'hold' });
  await showGesture('move', { type: 'hold', x: 0.5 });
  await showGesture('end', { type: 'hold' });

  expect(onRender).not.toHaveBeenCalled();
});
