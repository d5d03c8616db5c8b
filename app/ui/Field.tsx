import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../styles/tokens';
import Text from './Text';

type Props = {
  label: string;
  /** Shown opposite the label. */
  aside?: ReactNode;
  hint?: string;
  error?: string;
  children: ReactNode;
};

/** Labels a control that is not a text field. */
const Field = ({label, aside, hint, error, children}: Props) => (
  <View style={styles.field}>
    <View style={styles.header}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {aside}
    </View>
    {children}
    {!!hint && (
      <Text variant="small" color="muted">
        {hint}
      </Text>
    )}
    {!!error && (
      <Text variant="small" color="danger" role="alert">
        {error}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: 6},
  header: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  label: {flex: 1},
});

export default Field;
