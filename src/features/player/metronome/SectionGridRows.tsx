import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';

import { findSelectedSection, type LoopSection } from '../../../domain/practice/loopSection';
import { UNSET_TEMPO_SETTINGS } from '../../../domain/practice/tempoSettings';
import { selectTempoSettings } from '../../../state/practiceStore';
import { usePreferences } from '../../../state/usePreferences';
import { Toggle } from '../../../ui/inputs/Toggle';
import { ListRow } from '../../../ui/lists/ListRow';
import { usePractice, usePracticeActions } from '../usePlayer';
import type { GridEditor } from './GridEditor';

/** Shows the selected section, and a section around the loop whose grid is active. */
export function SectionGridRows({ editor }: { editor: GridEditor }): ReactNode {
  const { updateSectionTempo, updateVideo } = usePracticeActions();
  const defaultBpm = usePreferences(({ settings }) => settings.defaultBpm);
  const sections = usePractice((data) => data.sections);
  const selectedSection = usePractice((data) => findSelectedSection(data.sections, data.video));
  const owner = usePractice(selectTempoSettings);

  function addOwnGrid(section: LoopSection): void {
    // A section's grid is active only while it loops.
    updateVideo({ loopEnabled: true });
    updateSectionTempo(section.id, {
      bpm: owner.bpm ?? defaultBpm,
      firstBeatMs: owner.firstBeatMs,
    });
    editor.detectTempo();
  }

  function removeOwnGrid(section: LoopSection): void {
    editor.cancelActivity();
    updateSectionTempo(section.id, UNSET_TEMPO_SETTINGS);
  }

  return sections
    .filter((section) => section === selectedSection || section === owner)
    .map((section) => (
      <ListRow
        key={section.id}
        icon={Bookmark}
        title={section.name}
        subtitle={
          section.bpm === null
            ? 'Give this section its own tempo'
            : 'This section has its own tempo'
        }
        trailing={
          <Toggle
            label={`Own tempo for ${section.name}`}
            isOn={section.bpm !== null}
            onChange={(isOn) => (isOn ? addOwnGrid(section) : removeOwnGrid(section))}
          />
        }
      />
    ));
}
