import type {PlanningData} from '@lopin/domain/planning';
import {wordZones} from '@lopin/domain/wording/planning';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../../i18n/useLanguage';
import {radius, space} from '../../../styles/tokens';
import EntryRow from '../parts/EntryRow';
import Group from '../parts/Group';

type Props = {data: PlanningData};

const PlanningSection = ({data}: Props) =>
  wordZones(data, useLanguage()).map((zone, index) => (
    <Group key={index}>
      <EntryRow
        entry={zone}
        leading={
          <View style={[styles.swatch, {backgroundColor: zone.color}]} />
        }
      />
    </Group>
  ));

const styles = StyleSheet.create({
  swatch: {width: space.xs, borderRadius: radius.pill},
});

export default PlanningSection;
