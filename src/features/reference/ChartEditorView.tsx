import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Video } from '../../domain/video';
import { Card } from '../../ui/layout/Card';
import { useIsLandscape } from '../../ui/layout/useIsLandscape';
import { GUTTER_PT, RADII, READABLE_WIDTH_STYLE, SPACING } from '../../ui/tokens';
import { ChartActions } from './ChartActions';
import { NoteFrame } from './NoteFrame';
import { NoteStepper } from './NoteStepper';
import { NoteTimeline } from './NoteTimeline';
import type { ChartEditor } from './useChartEditor';

const MAX_PORTRAIT_VIDEO_HEIGHT_FRACTION = 0.45;
const TIMELINE_HEIGHT_FRACTION = 0.15;

interface ChartEditorViewProps {
  video: Video;
  editor: ChartEditor;
  onOpenTakes: () => void;
}

/** Lays out a chart that has at least one note. */
export function ChartEditorView({ video, editor, onOpenTakes }: ChartEditorViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const portraitVideoHeightPt = Math.min(
    (width * video.heightPx) / video.widthPx,
    height * MAX_PORTRAIT_VIDEO_HEIGHT_FRACTION,
  );
  const timeline = (
    <Card>
      <NoteTimeline
        editor={editor}
        isMirrored={video.mirrored}
        heightPt={height * TIMELINE_HEIGHT_FRACTION}
      />
    </Card>
  );

  return (
    <View style={[styles.layout, isLandscape && styles.columns]}>
      <View style={isLandscape && styles.videoColumn}>
        <View style={isLandscape ? styles.landscapeVideo : { height: portraitVideoHeightPt }}>
          <NoteFrame video={video} editor={editor} />
        </View>
        {isLandscape && timeline}
      </View>
      <ScrollView
        style={isLandscape && styles.sideColumn}
        contentContainerStyle={[styles.controls, !isLandscape && styles.portraitControls]}
      >
        <NoteStepper editor={editor} isMirrored={video.mirrored} />
        {!isLandscape && timeline}
        <ChartActions editor={editor} onOpenTakes={onOpenTakes} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, paddingTop: SPACING.xs },
  columns: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: GUTTER_PT },
  videoColumn: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
  sideColumn: { flexGrow: 0, width: '43%', maxWidth: 380 },
  landscapeVideo: { flex: 1, overflow: 'hidden', borderRadius: RADII.card },
  controls: { ...READABLE_WIDTH_STYLE, gap: SPACING.sm, paddingBottom: SPACING.sm },
  portraitControls: { paddingTop: SPACING.md, paddingHorizontal: GUTTER_PT },
});
