import type {Fact} from '@lopin/domain/wording/parts';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/tokens';
import Text from '../../../ui/Text';

type Props = {facts: Fact[]};

const FactRows = ({facts}: Props) =>
  facts.map(({label, value, detail}) => (
    <View key={label} accessible style={styles.row}>
      <Text variant="small" color="muted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        <Text variant="label">{value}</Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </View>
  ));

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  label: {flex: 3},
  value: {flex: 4},
});

export default FactRows;
