import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DividedList } from '../../ui/lists/DividedList';
import { ListRow } from '../../ui/lists/ListRow';
import type { ClosableModalProps } from '../../ui/modals/ModalLayer';
import { Sheet } from '../../ui/modals/Sheet';
import { useDismissalAction } from '../../ui/modals/useDismissalAction';
import { LicenseSheet } from './licenses/LicenseSheet';

const THIRD_PARTY_CREDITS = [
  {
    title: 'Audio playback',
    subtitle: 'React Native Audio API by Software Mansion, under the MIT License.',
    workName: 'react-native-audio-api',
  },
  {
    title: 'Audio decoding',
    subtitle: 'Libraries from the FFmpeg project, under the GNU LGPL 2.1 or later.',
    workName: 'FFmpeg',
  },
  {
    title: 'Typeface',
    subtitle: 'Outfit, under the SIL Open Font License 1.1.',
    workName: 'Outfit',
  },
];

export function CreditsSheet({ isVisible, onClose }: ClosableModalProps): ReactNode {
  const router = useRouter();
  const { deferAction, runDeferredAction } = useDismissalAction();
  const [selectedWorkName, setSelectedWorkName] = useState<string | null>(null);

  function openLicenses(): void {
    deferAction(() => router.navigate('/licenses'));
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Sound credits"
      onClose={onClose}
      onDismissed={runDeferredAction}
    >
      <DividedList>
        <ListRow
          title="Built-in sounds"
          subtitle="The tap, hold, flick and metronome sounds were synthesized for this app. They contain no samples."
        />
        <ListRow
          title="Sample song"
          subtitle="“Starfall Circuit” and its game footage were made for this app."
        />
        {THIRD_PARTY_CREDITS.map(({ workName, ...rowTexts }) => (
          <ListRow
            key={workName}
            {...rowTexts}
            hasChevron
            onPress={() => setSelectedWorkName(workName)}
          />
        ))}
        <ListRow
          title="All licenses"
          subtitle="The open-source software behind this app."
          hasChevron
          onPress={openLicenses}
        />
      </DividedList>
      <LicenseSheet workName={selectedWorkName} onClose={() => setSelectedWorkName(null)} />
    </Sheet>
  );
}
