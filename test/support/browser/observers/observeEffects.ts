export interface ObservedEffect {
  type: string;
  /** The center when it appeared, as fractions of the pad. */
  x: number;
  y: number;
  /** The video element's position when it appeared. Null on a screen without a video. */
  videoTimeMs: number | null;
  hasEnded: boolean;
}

declare global {
  interface Window {
    observedEffects: ObservedEffect[];
  }
}

/** An init script that logs each note effect that becomes visible. It runs in the page. */
export function observeEffects(): void {
  const TEST_ID_PREFIX = 'note-effect-';
  const visibleEffects = new WeakMap<HTMLElement, ObservedEffect>();
  window.observedEffects = [];

  function describeEffect(element: HTMLElement, pad: HTMLElement, type: string): ObservedEffect {
    const bounds = element.getBoundingClientRect();
    const padBounds = pad.getBoundingClientRect();
    const video = [...document.querySelectorAll('video')].find((each) => each.checkVisibility());
    return {
      type,
      x: (bounds.x + bounds.width / 2 - padBounds.x) / padBounds.width,
      y: (bounds.y + bounds.height / 2 - padBounds.y) / padBounds.height,
      videoTimeMs: video ? video.currentTime * 1000 : null,
      hasEnded: false,
    };
  }

  function updateLog(element: Node): void {
    if (!(element instanceof HTMLElement) || element.parentElement === null) return;
    const testId = element.dataset.testid;
    if (!testId?.startsWith(TEST_ID_PREFIX)) return;

    const isVisible = Number(element.style.opacity) > 0;
    const loggedEffect = visibleEffects.get(element);
    if (isVisible && !loggedEffect) {
      const type = testId.slice(TEST_ID_PREFIX.length);
      const effect = describeEffect(element, element.parentElement, type);
      visibleEffects.set(element, effect);
      window.observedEffects.push(effect);
    } else if (!isVisible && loggedEffect) {
      loggedEffect.hasEnded = true;
      visibleEffects.delete(element);
    }
  }

  const observer = new MutationObserver((records) =>
    records.forEach(({ target }) => updateLog(target)),
  );
  observer.observe(document, { subtree: true, attributeFilter: ['style'] });
}
