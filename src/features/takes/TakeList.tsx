import { FlashList } from '@shopify/flash-list';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ItemAction } from '../../components/dialogs/ItemDialogs';
import { TakeDialogs } from '../../components/dialogs/TakeDialogs';
import {
  getBestFullComboSpeedPct,
  getOffsetTrendRealMs,
  listSectionTakes,
} from '../../domain/analysis/sectionProgress';
import type { LoopSection } from '../../domain/practice/loopSection';
import type { ReferenceChart } from '../../domain/reference/referenceChart';
import type { Take } from '../../domain/take';
import { StatusView } from '../../ui/display/StatusView';
import { useScrollEndStyle } from '../../ui/layout/useScrollEndStyle';
import { GUTTER_PT, SPACING } from '../../ui/tokens';
import { ProgressCard } from './ProgressCard';
import { SectionFilter } from './SectionFilter';
import { TakeRow } from './TakeRow';

interface TakeListProps {
  takes: readonly Take[];
  sections: readonly LoopSection[];
  chart: ReferenceChart;
  onOpenPlayer: () => void;
}

export function TakeList({ takes, sections, chart, onOpenPlayer }: TakeListProps): ReactNode {
  const scrollEndStyle = useScrollEndStyle();
  const [sectionId, setSectionId] = useState<string | null>(null);
  const [action, setAction] = useState<ItemAction<Take> | null>(null);
  const section = sections.find(({ id }) => id === sectionId) ?? null;
  const filteredTakes = useMemo(
    () => (section === null ? takes : listSectionTakes(takes, section)),
    [section, takes],
  );

  return (
    <>
      {sections.length > 0 && takes.length > 0 && (
        <SectionFilter
          sections={sections}
          selectedId={section?.id ?? null}
          onSelect={setSectionId}
        />
      )}
      {filteredTakes.length === 0 ? (
        <StatusView
          status="empty"
          icon={ChartScatter}
          title={section === null ? 'No takes yet' : 'No takes of this section'}
          message={
            section === null
              ? 'Press Record and tap along. Each take shows how early or late you were.'
              : 'Loop it in the Player, press Record and tap along.'
          }
          actions={[{ label: 'Back to Player', onPress: onOpenPlayer }]}
        />
      ) : (
        <FlashList
          // A new list for each filter starts at the top.
          key={sectionId}
          data={filteredTakes}
          keyExtractor={(take) => take.id}
          renderItem={({ item }) => <TakeRow take={item} chart={chart} onAction={setAction} />}
          ListHeaderComponent={
            <ProgressCard
              trendRealMs={getOffsetTrendRealMs(filteredTakes)}
              bestFullComboSpeedPct={section && getBestFullComboSpeedPct(takes, section)}
            />
          }
          contentContainerStyle={[styles.content, scrollEndStyle]}
        />
      )}
      <TakeDialogs action={action} onClose={() => setAction(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER_PT, paddingTop: SPACING.xs },
});
