import {MAP_COLORS} from '@lopin/domain/palette';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors, shapeColors} from '../../styles/tokens';

const BOUNDARIES =
  'M-80 96L30 104L132 92L262 104L372 90L480 98M-80 -8L480 -20' +
  'M30 104L22 262M372 90L384 262M84 98L76 -120M196 98L204 -120M318 97L312 -120' +
  'M70 290L62 520M176 290L184 520M300 290L292 520M-80 420L480 408';
const CHOSEN_PLOT = 'M132 92L262 104L274 258H122Z';
const MEADOWS =
  'M-80 96L30 104L22 262H-80ZM196 98L262 104L318 97L315 -16L200 -14Z';
const STREET = 'M-80 276H480';

/** Each is x, y, width and depth. */
const HOUSES = [
  [44, 196, 58, 42],
  [296, 188, 44, 54],
  [340, 214, 26, 28],
  [108, 14, 60, 40],
  [342, 18, 52, 44],
  [-6, 20, 52, 46],
  [-4, 312, 52, 44],
  [92, 310, 62, 40],
  [210, 314, 46, 56],
  [324, 310, 62, 42],
];
/** Each is x, y and radius. */
const TREES = [
  [154, 122, 13],
  [147, 150, 8],
  [60, 134, 12],
  [92, 158, 8],
  [302, 132, 10],
  [342, 146, 13],
  [236, 40, 14],
  [280, 62, 10],
  [112, 384, 12],
];

/** A corner of a land registry plan, with one plot picked out. */
const PlanDrawing = () => (
  <Svg
    width="100%"
    height="100%"
    viewBox="0 0 390 350"
    preserveAspectRatio="xMidYMid slice"
    style={StyleSheet.absoluteFill}>
    <G transform="rotate(-11 195 175)">
      <Path d={MEADOWS} fill={colors.successSoft} />
      <Path
        d={BOUNDARIES}
        fill="none"
        stroke={MAP_COLORS.boundary}
        opacity={0.3}
      />
      <Path d={STREET} stroke={colors.hairline} strokeWidth={38} />
      <Path d={STREET} stroke={colors.surface} strokeWidth={34} />
      {HOUSES.map(([x, y, width, height], index) => (
        <Rect
          key={index}
          {...{x, y, width, height}}
          rx={2}
          fill={MAP_COLORS.building}
          opacity={0.6}
        />
      ))}
      <Path
        d={CHOSEN_PLOT}
        fill={shapeColors.plot.fill}
        stroke={shapeColors.plot.stroke}
        strokeWidth={shapeColors.plot.width}
        strokeLinejoin="round"
      />
      {TREES.map(([cx, cy, r], index) => (
        <Circle
          key={index}
          {...{cx, cy, r}}
          fill={colors.success}
          opacity={0.25}
        />
      ))}
      <Path d="M152 182H212V204H246V238H152Z" fill={colors.accent} />
      <Rect
        x={198}
        y={130}
        width={44}
        height={24}
        rx={6}
        fill={MAP_COLORS.pool}
        stroke={colors.surface}
        strokeWidth={3}
      />
    </G>
  </Svg>
);

export default PlanDrawing;
