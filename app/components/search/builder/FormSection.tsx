import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../../styles/tokens';
import Intro from '../../../ui/Intro';

type Props = Pick<ViewProps, 'onLayout' | 'children'> & {
  title: string;
  about?: string;
};

const FormSection = ({title, about, onLayout, children}: Props) => (
  <View onLayout={onLayout} style={styles.section}>
    <Intro title={title} message={about} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: space.lg, paddingBottom: space.lg},
});

export default FormSection;
