import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../styles/tokens';
import Text from './Text';

type Props = Pick<ViewProps, 'role'> & {title: string; message?: string};

/** A heading over a grey sentence, at the top of a form, a part of one or a list. */
const Intro = ({title, message, role}: Props) => (
  <View role={role} style={styles.intro}>
    <Text variant="heading" role="heading">
      {title}
    </Text>
    {!!message && (
      <Text variant="small" color="muted">
        {message}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({intro: {gap: space.xs}});

export default Intro;
