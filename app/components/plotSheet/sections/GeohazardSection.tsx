import type {GeohazardReport} from '@lopin/domain/geohazard';
import {wordGeohazards} from '@lopin/domain/wording/geohazard';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../../i18n/useLanguage';
import {colors, radius, space} from '../../../styles/tokens';
import EntryRow from '../parts/EntryRow';
import Group from '../parts/Group';
import ShortList from '../parts/ShortList';

type Props = {data: GeohazardReport};

const GeohazardSection = ({data}: Props) =>
  wordGeohazards(data, useLanguage()).map(({items = [], ...hazard}) => (
    <Group key={hazard.title}>
      <EntryRow entry={hazard} />
      {items.length > 0 && (
        <View style={styles.items}>
          <ShortList
            items={items}
            renderItem={item => <EntryRow entry={item} />}
          />
        </View>
      )}
    </Group>
  ));

const styles = StyleSheet.create({
  items: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
});

export default GeohazardSection;
