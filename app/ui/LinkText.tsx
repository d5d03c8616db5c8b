import {StyleSheet} from 'react-native';
import {useOpenLink} from '../common/useOpenLink';
import {space, TOUCH_TARGET} from '../styles/tokens';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

type Props = {label: string; url: string};

/** A link that leaves the app. */
const LinkText = ({label, url}: Props) => {
  const openLink = useOpenLink();
  return (
    <Tap role="link" onPress={() => openLink(url)} style={styles.link}>
      <Text variant="label" color="accentText" style={styles.label}>
        {label}
      </Text>
      <Icon name="open-in-new" size={14} color="accentText" />
    </Tap>
  );
};

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  label: {flexShrink: 1},
});

export default LinkText;
