import type {Outline} from '@lopin/domain/geo';
import type {ReactNode} from 'react';
import {StyleSheet, View, type PressableProps} from 'react-native';
import {radius, space} from '../styles/tokens';
import Card from './Card';
import PlotShape from './PlotShape';
import Tap from './Tap';
import Text from './Text';

type Props = Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'testID'
> & {
  outline: Outline | null;
  title: string;
  /** Grey lines under the title; empty ones are left out. */
  lines: (string | null | undefined | false)[];
  badges?: ReactNode;
  onPress?: () => void;
};

/** A plot in a list: results, saved plots and a listing's candidates. */
const PlotCard = ({
  outline,
  title,
  lines,
  badges,
  onPress,
  ...props
}: Props) => {
  const card = (
    <Card style={styles.card}>
      <PlotShape outline={outline} />
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" color="muted">
            {line}
          </Text>
        ))}
        {!!badges && <View style={styles.badges}>{badges}</View>}
      </View>
    </Card>
  );
  return onPress ? (
    <Tap {...props} onPress={() => onPress()} style={styles.tap}>
      {card}
    </Tap>
  ) : (
    <View testID={props.testID}>{card}</View>
  );
};

const styles = StyleSheet.create({
  tap: {borderRadius: radius.card},
  card: {flexDirection: 'row', padding: space.md},
  texts: {flex: 1, justifyContent: 'center'},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: 6,
  },
});

export default PlotCard;
