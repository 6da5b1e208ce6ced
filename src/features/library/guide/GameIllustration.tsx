import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, ClipPath, Defs, G, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { DEFAULT_NOTE_STYLES } from '../../../domain/pad/noteStyle';
import { COLORS } from '../../../ui/tokens';
import {
  createLaneEdgePath,
  createLanePath,
  createNotePath,
  getLaneEdgeX,
  LANE_COUNT,
  SCREEN_HEIGHT,
  SCREEN_WIDTH,
} from './laneGeometry';

/** Leaves room around the screen for the bezel and the tilt. */
const VIEW_BOX = '-9 -13 318 170';
const SCREEN_RECT = { width: SCREEN_WIDTH, height: SCREEN_HEIGHT, rx: 22 };
const JUDGEMENT_LINE_Y = 115;

const TAP_COLOR = DEFAULT_NOTE_STYLES.tap.color;
const HOLD_COLOR = DEFAULT_NOTE_STYLES.hold.color;
const TAP_CENTER = { cx: getLaneEdgeX(4.5, JUDGEMENT_LINE_Y), cy: JUDGEMENT_LINE_Y };
const HOLD_CENTER = { cx: getLaneEdgeX(1.5, JUDGEMENT_LINE_Y), cy: JUDGEMENT_LINE_Y };

const TAP_NOTES = [
  { laneIndex: 1, y: 10 },
  { laneIndex: 3, y: 17 },
  { laneIndex: 0, y: 27 },
  { laneIndex: 0, y: 53 },
  { laneIndex: 5, y: 70 },
  { laneIndex: 2, y: 89 },
];
/** Each segment is short enough for its round caps to form a dot. */
const STARS_PATH =
  'M30 12h.1M24 66h.1M32 94h.1M58 38h.1M88 16h.1M232 34h.1M260 38h.1M273 22h.1M281 90h.1M252 66h.1';

/** A tilted phone that shows a rhythm game, scaled to fit its parent. Decorative. */
export function GameIllustration(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Defs>
          <RadialGradient id="sky" cx={150} cy={8} r={200} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor="#6A2BF0" />
            <Stop offset={0.4} stopColor="#3A1C9E" />
            <Stop offset={0.72} stopColor="#16145A" />
            <Stop offset={1} stopColor="#080A24" />
          </RadialGradient>
          <RadialGradient id="holdGlow">
            <Stop offset={0.3} stopColor={HOLD_COLOR} stopOpacity={0.45} />
            <Stop offset={1} stopColor={HOLD_COLOR} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id="tapGlow">
            <Stop offset={0.4} stopColor={TAP_COLOR} stopOpacity={0} />
            <Stop offset={0.5} stopColor={TAP_COLOR} stopOpacity={0.35} />
            <Stop offset={1} stopColor={TAP_COLOR} stopOpacity={0} />
          </RadialGradient>
          <ClipPath id="screen">
            <Rect {...SCREEN_RECT} />
          </ClipPath>
        </Defs>
        <G transform={`rotate(-4 ${SCREEN_WIDTH / 2} ${SCREEN_HEIGHT / 2})`} fill="none">
          <G clipPath="url(#screen)">
            <Rect {...SCREEN_RECT} fill="url(#sky)" />
            <Path d={STARS_PATH} stroke="#FFFFFF" strokeLinecap="round" strokeOpacity={0.5} />
            <Path
              d={createLanePath(0, 0, SCREEN_HEIGHT, LANE_COUNT)}
              fill="#030318"
              opacity={0.8}
            />
            <Path
              d={[1, 2, 3, 4, 5].map(createLaneEdgePath).join('')}
              stroke="#FFFFFF"
              strokeOpacity={0.16}
              strokeWidth={0.6}
            />
            <Path
              d={[0, LANE_COUNT].map(createLaneEdgePath).join('')}
              stroke="#FFFFFF"
              strokeOpacity={0.5}
              strokeWidth={0.6}
            />
            <Path
              d={createLanePath(1.04, 60, JUDGEMENT_LINE_Y, 0.92)}
              fill={HOLD_COLOR}
              opacity={0.42}
            />
            <Path d={TAP_NOTES.map(createNotePath).join('')} fill="#C2F3FF" />
            <Path
              d={createNotePath({ laneIndex: 4, y: 38 })}
              fill={DEFAULT_NOTE_STYLES.flick.color}
            />
            <Path
              d={createLanePath(0, JUDGEMENT_LINE_Y - 0.8, JUDGEMENT_LINE_Y + 0.8, LANE_COUNT)}
              fill="#F59BF5"
            />
            <Circle {...HOLD_CENTER} r={34} fill="url(#holdGlow)" />
            <Circle {...HOLD_CENTER} r={20} stroke={HOLD_COLOR} strokeWidth={1.8} opacity={0.45} />
            <Circle {...HOLD_CENTER} r={15} fill={HOLD_COLOR} opacity={0.92} />
            <Circle {...TAP_CENTER} r={36} fill="url(#tapGlow)" />
            <Circle {...TAP_CENTER} r={24} stroke={TAP_COLOR} strokeWidth={1.8} opacity={0.45} />
            <Circle {...TAP_CENTER} r={16} stroke={TAP_COLOR} strokeWidth={3} />
          </G>
          <Rect {...SCREEN_RECT} stroke={COLORS.border} strokeWidth={5} />
        </G>
      </Svg>
    </View>
  );
}
