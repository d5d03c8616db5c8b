import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/tokens';
import Text from '../../ui/Text';

type Props = {title: string; message: string};

const Intro = ({title, message}: Props) => (
  <View role="status" style={styles.intro}>
    <Text variant="heading" role="heading">
      {title}
    </Text>
    <Text variant="small" color="muted">
      {message}
    </Text>
  </View>
);

const styles = StyleSheet.create({intro: {gap: space.xs}});

export default Intro;
