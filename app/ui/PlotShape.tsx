import {
  boundsOf,
  centreOf,
  polygonsOf,
  projectAround,
  type Outline,
} from '@lopin/domain/geo';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors, radius, shapeColors} from '../styles/tokens';
import Icon from './Icon';

export const THUMBNAIL_SIZE = 64;
const DRAWN_SIZE = 46;

const pathOf = (outline: Outline): string => {
  const bounds = boundsOf(outline);
  const project = projectAround(centreOf(bounds));
  const scale =
    DRAWN_SIZE / 2 / Math.max(...project([bounds.east, bounds.north]), 0.01);
  const place = (metres: number) =>
    (THUMBNAIL_SIZE / 2 + metres * scale).toFixed(1);
  return polygonsOf(outline)
    .flat()
    .map(ring => ring.map(project).map(([x, y]) => `${place(x)} ${place(-y)}`))
    .map(corners => `M${corners.join('L')}Z`)
    .join('');
};

type Props = {outline: Outline | null};

/** A plot's outline as a thumbnail, north up. */
const PlotShape = ({outline}: Props) => (
  <View aria-hidden style={styles.tile}>
    {outline ? (
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <Path
          d={pathOf(outline)}
          fill={shapeColors.plot.fill}
          fillRule="evenodd"
          stroke={shapeColors.plot.stroke}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    ) : (
      <Icon name="map-marker-question-outline" size={26} color="muted" />
    )}
  </View>
);

const styles = StyleSheet.create({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card - 2,
    backgroundColor: colors.fill,
  },
});

export default PlotShape;
