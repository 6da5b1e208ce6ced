import type { ReactNode } from 'react';

import { VolumeRow } from '../../components/audio/VolumeRow';
import { Card } from '../../ui/layout/Card';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { SectionLabel } from '../../ui/lists/SectionLabel';
import { AboutSection } from './AboutSection';
import { PracticeSection } from './PracticeSection';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen(): ReactNode {
  return (
    <Screen isScrollable header={<ScreenHeader title="Settings" />}>
      <SectionLabel isInset>Volume</SectionLabel>
      <Card isList>
        <VolumeRow channel="video" />
        <VolumeRow channel="metronome" />
      </Card>
      <SectionLabel isInset>Theme</SectionLabel>
      <ThemePicker />
      <SectionLabel isInset>Practice</SectionLabel>
      <PracticeSection />
      <SectionLabel isInset>About</SectionLabel>
      <AboutSection />
    </Screen>
  );
}
