import { createContext, type RefCallback } from 'react';
import type { HostInstance } from 'react-native';

import type { PagePoint } from '../../services/TouchInput';
import { isPointOnView } from './isPointOnView';

/** The mounted controls that float over a pad, so that the pad can ignore the fingers on them. */
export class ControlRegistry {
  private readonly views = new Set<HostInstance | null>();

  readonly registerControl: RefCallback<HostInstance> = (view) => {
    this.views.add(view);
    return () => {
      this.views.delete(view);
    };
  };

  hasControlAt(point: PagePoint): boolean {
    return [...this.views].some((view) => isPointOnView(point, view));
  }
}

/** Provide it only where no control scrolls: a clipped control still measures at its full size. */
export const ControlRegistryContext = createContext<ControlRegistry | null>(null);
