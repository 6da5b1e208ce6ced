export interface DeviceLayout {
  viewport: { width: number; height: number };
  insets: { top: number; right: number; bottom: number; left: number };
}

export type Device = Record<'portrait' | 'landscape', DeviceLayout>;

function createLayout(
  width: number,
  height: number,
  insets: Partial<DeviceLayout['insets']> = {},
): DeviceLayout {
  return {
    viewport: { width, height },
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  };
}

/** Screen sizes and safe-area insets, in points. */
export const DEVICES = new Map<string, Device>(
  Object.entries({
    phone: {
      portrait: createLayout(390, 844, { top: 47, bottom: 34 }),
      landscape: createLayout(844, 390, { left: 47, right: 47, bottom: 21 }),
    },
    small: {
      portrait: createLayout(320, 568, { top: 20 }),
      landscape: createLayout(568, 320),
    },
    tablet: {
      portrait: createLayout(820, 1180, { top: 24, bottom: 20 }),
      landscape: createLayout(1180, 820, { top: 24, bottom: 20 }),
    },
  }),
);
