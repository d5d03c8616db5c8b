import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/tokens';
import Text from '../../ui/Text';

type Props = {title: string; children: ReactNode};

const RowGroup = ({title, children}: Props) => (
  <View style={styles.group}>
    <Text variant="label" color="muted" role="heading">
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({group: {marginTop: space.sm}});

export default RowGroup;
