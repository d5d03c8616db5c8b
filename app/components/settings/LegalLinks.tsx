import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../navigation/routes';
import {space, TOUCH_TARGET} from '../../styles/tokens';
import Tap from '../../ui/Tap';
import Text from '../../ui/Text';

const PAGES = ['terms', 'privacy'] as const;

const LegalLinks = () => {
  const {t} = useTranslation('legal');
  const navigation = useAppNavigation();
  return (
    <View style={styles.links}>
      {PAGES.map(page => (
        <Tap
          key={page}
          role="link"
          onPress={() => navigation.push('Legal', {page})}
          style={styles.link}>
          <Text variant="caption" color="muted" style={styles.label}>
            {t(`${page}.title`)}
          </Text>
        </Tap>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xl,
  },
  link: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
  label: {textDecorationLine: 'underline'},
});

export default LegalLinks;
