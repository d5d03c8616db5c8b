import type {Place} from '@lopin/domain/places';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../styles/tokens';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';
import type {Suggestions} from './usePlaceSuggestions';

const ICONS = {
  address: 'map-marker-outline',
  municipality: 'town-hall',
  plot: 'vector-polygon',
} as const;

const STREET_THEN_TOWN = /^(.+) (\d{5} .+)$/;

/** An address reads as on an envelope. */
const linesOf = ({kind, label, detail}: Place) => {
  const [, street, town] = STREET_THEN_TOWN.exec(label) ?? [];
  return kind === 'address' && street
    ? {label: street, detail: town}
    : {label, detail};
};

type Props = {suggestions: Suggestions; onPick: (place: Place) => void};

const PlaceSuggestions = ({suggestions: {places, message}, onPick}: Props) =>
  (places.length > 0 || !!message) && (
    <Card style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled">
        {!!message && (
          <Text
            variant="small"
            color="muted"
            role="status"
            style={styles.message}>
            {message}
          </Text>
        )}
        {places.map((place, index) => (
          <ListRow
            key={index}
            icon={ICONS[place.kind]}
            {...linesOf(place)}
            trailing={null}
            isLast={index === places.length - 1}
            onPress={() => onPick(place)}
          />
        ))}
      </ScrollView>
    </Card>
  );

const styles = StyleSheet.create({
  card: {flexShrink: 1, paddingVertical: 0},
  message: {paddingVertical: space.md},
});

export default PlaceSuggestions;
