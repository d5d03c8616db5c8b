import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../../styles/tokens';

const ChipRow = (props: Omit<ViewProps, 'style'>) => (
  <View {...props} style={styles.row} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});

export default ChipRow;
