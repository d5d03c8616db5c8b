import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../styles/tokens';
import type {Action} from './Banner';
import Button from './Button';
import Icon, {type IconName} from './Icon';
import Spinner from './Spinner';
import Text from './Text';

type Props = {
  /** Without one, a spinner shows that something is on its way. */
  icon?: IconName;
  title: string;
  message?: string;
  action?: Action;
};

/** Fills a screen or a list that has nothing to show, and says what to do next. */
const EmptyState = ({icon, title, message, action}: Props) => (
  <View role="status" style={styles.state}>
    {icon ? (
      <View style={styles.disc}>
        <Icon name={icon} size={32} color="accent" />
      </View>
    ) : (
      <Spinner size="large" />
    )}
    <Text variant="heading" style={styles.centred}>
      {title}
    </Text>
    {!!message && (
      <Text color="muted" style={styles.centred}>
        {message}
      </Text>
    )}
    {action && <Button {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xl,
  },
  disc: {
    padding: 20,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  centred: {textAlign: 'center'},
  action: {marginTop: space.md},
});

export default EmptyState;
