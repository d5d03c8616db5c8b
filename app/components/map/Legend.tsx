import {RATINGS} from '@lopin/domain/energy';
import type {Layer} from '@lopin/domain/layers';
import {ENERGY_COLORS, MAP_COLORS, ZONE_COLORS} from '@lopin/domain/palette';
import {ZONE_TYPES} from '@lopin/domain/planning';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/tokens';
import Text from '../../ui/Text';

const COLORS = {...MAP_COLORS, ...ZONE_COLORS};

const CLAY_SHADES = ['clayLow', 'clayMedium', 'clayHigh'] as const;

const ENTRIES = {
  registry: ['boundary', 'building', 'pool'],
  risks: ['flood', 'clay'],
  planning: [...ZONE_TYPES, 'other'],
} as const;

type Props = {layer: Layer};

const Legend = ({layer}: Props) => {
  const {t} = useTranslation('map');
  if (layer === 'energy') {
    return (
      <View style={styles.ladder}>
        {RATINGS.map(rating => {
          const {fill, text} = ENERGY_COLORS[rating];
          return (
            <Text
              key={rating}
              variant="badge"
              style={[styles.rung, {backgroundColor: fill, color: text}]}>
              {rating}
            </Text>
          );
        })}
      </View>
    );
  }
  return (
    <View style={styles.entries}>
      {ENTRIES[layer].map(entry => (
        <View key={entry} style={styles.entry}>
          <View style={styles.ladder}>
            {(entry === 'clay' ? CLAY_SHADES : [entry]).map(shade => (
              <View
                key={shade}
                style={[
                  styles.swatch,
                  shade === 'boundary' && styles.line,
                  {backgroundColor: COLORS[shade]},
                ]}
              />
            ))}
          </View>
          <Text variant="caption" style={styles.label}>
            {t(`legend.${entry}`)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  ladder: {flexDirection: 'row', gap: 2},
  rung: {flex: 1, paddingVertical: space.xs, textAlign: 'center'},
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: 6,
  },
  entry: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  swatch: {width: 14, height: 14, borderRadius: 3},
  label: {flexShrink: 1},
  line: {height: 2},
});

export default Legend;
