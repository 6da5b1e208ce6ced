import type { ReactNode } from 'react';

import { VolumeRow } from '../../components/VolumeRow';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionLabel } from '../../ui/SectionLabel';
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
