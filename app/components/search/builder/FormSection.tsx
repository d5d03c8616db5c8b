import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../../styles/tokens';
import Text from '../../../ui/Text';

type Props = Pick<ViewProps, 'onLayout' | 'children'> & {
  title: string;
  about?: string;
};

const FormSection = ({title, about, onLayout, children}: Props) => (
  <View onLayout={onLayout} style={styles.section}>
    <View>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {!!about && (
        <Text variant="small" color="muted">
          {about}
        </Text>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: space.lg, paddingBottom: space.lg},
});

export default FormSection;
