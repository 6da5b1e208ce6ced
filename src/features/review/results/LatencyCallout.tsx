import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { isLatencySuspected } from '../../../domain/analysis/findings';
import { Chip } from '../../../ui/buttons/Chip';
import { Callout } from '../Callout';
import { useReview } from '../useReview';

export function LatencyCallout(): ReactNode {
  const { detail, takeAnalysis } = useReview();
  const router = useRouter();
  if (!isLatencySuspected(detail.take, takeAnalysis)) return null;
  return (
    <Callout
      title="Late all the way through"
      message="Your phone’s own delay may be causing these misses. Calibrate to take it out."
    >
      <Chip label="Calibrate" variant="tinted" onPress={() => router.navigate('/calibration')} />
    </Callout>
  );
}
