import { useRouter } from 'expo-router';
import Headphones from 'lucide-react-native/icons/headphones';
import Metronome from 'lucide-react-native/icons/metronome';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';

import { useActiveProfileLabel } from '../../components/audio/useActiveProfileLabel';
import { BpmDialog } from '../../components/dialogs/BpmDialog';
import { usePreferenceActions, usePreferences } from '../../state/usePreferences';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { Card } from '../../ui/layout/Card';
import { ListRow } from '../../ui/lists/ListRow';

export function PracticeSection(): ReactNode {
  const router = useRouter();
  const { formatNumber } = useFormatter();
  const { updateSettings } = usePreferenceActions();
  const defaultBpm = usePreferences(({ settings }) => settings.defaultBpm);
  const profileLabel = useActiveProfileLabel();
  const [isEditingBpm, setIsEditingBpm] = useState(false);

  return (
    <>
      <Card isList>
        <ListRow
          icon={Metronome}
          title="Default BPM"
          value={formatNumber(defaultBpm)}
          hasChevron
          onPress={() => setIsEditingBpm(true)}
        />
        <ListRow
          icon={Headphones}
          title="Calibrate timing"
          subtitle={profileLabel}
          hasChevron
          onPress={() => router.navigate('/calibration')}
        />
        <ListRow
          icon={Sparkles}
          title="Sounds & Visuals"
          hasChevron
          onPress={() => router.navigate('/sounds')}
        />
      </Card>
      <BpmDialog
        isVisible={isEditingBpm}
        onClose={() => setIsEditingBpm(false)}
        title="Default BPM"
        message="The metronome starts here when a video has no BPM of its own."
        bpm={defaultBpm}
        onSubmit={(bpm) => updateSettings({ defaultBpm: bpm })}
      />
    </>
  );
}
