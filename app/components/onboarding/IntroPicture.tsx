import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, shadows, space} from '../../styles/tokens';
import Icon from '../../ui/Icon';
import Text from '../../ui/Text';
import PlanDrawing from './PlanDrawing';

const TOPICS = [
  {name: 'sales', icon: 'currency-eur', place: {top: '14%', left: '5%'}},
  {name: 'energy', icon: 'lightning-bolt', place: {top: '24%', right: '5%'}},
  {name: 'risks', icon: 'waves', place: {bottom: '26%', left: '5%'}},
  {name: 'planning', icon: 'ruler-square', place: {bottom: '12%', right: '5%'}},
] as const;

const IntroPicture = () => {
  const {t} = useTranslation('onboarding');
  const {top} = useSafeAreaInsets();
  return (
    <View aria-hidden style={styles.picture}>
      <PlanDrawing />
      <View style={[styles.topics, {marginTop: top}]}>
        {TOPICS.map(({name, icon, place}) => (
          <View key={name} style={[styles.topic, place]}>
            <Icon name={icon} size={16} color="accent" />
            <Text variant="label">{t(`topics.${name}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Runs to the screen's edges, and takes the height that the text leaves.
  picture: {
    flexGrow: 1,
    margin: -space.lg,
    marginBottom: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  topics: {flexGrow: 1, minHeight: 170},
  topic: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});

export default IntroPicture;
