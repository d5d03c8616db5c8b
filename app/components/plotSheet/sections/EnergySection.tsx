import type {EnergyCert, EnergyData} from '@lopin/domain/energy';
import {wordCertificate, wordEnergy} from '@lopin/domain/wording/energy';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../../i18n/useLanguage';
import {space} from '../../../styles/tokens';
import RatingBadge from '../../../ui/RatingBadge';
import Text from '../../../ui/Text';
import EntryRow from '../parts/EntryRow';
import Group from '../parts/Group';
import Ladder from '../parts/Ladder';
import Notes from '../parts/Notes';
import ShortList from '../parts/ShortList';

const MAX_DETAILED_CERTIFICATES = 2;

type Props = {data: EnergyData};

const EnergySection = ({data}: Props) => {
  const language = useLanguage();
  const {intro, ladders, notes} = wordEnergy(data, language);

  const renderCertificate = (certificate: EnergyCert) => {
    const {briefLines, ...entry} = wordCertificate(certificate, language);
    return (
      <Group>
        <EntryRow
          entry={
            data.items.length > MAX_DETAILED_CERTIFICATES
              ? {...entry, lines: briefLines}
              : entry
          }
          trailing={
            <View style={styles.classes}>
              <RatingBadge scale="energy" rating={certificate.energyClass} />
              <RatingBadge scale="ghg" rating={certificate.ghgClass} />
            </View>
          }
        />
      </Group>
    );
  };

  return (
    <>
      {!!intro && <Text variant="small">{intro}</Text>}
      <View style={styles.ladders}>
        {ladders.map(ladder => (
          <Ladder key={ladder.title} ladder={ladder} />
        ))}
      </View>
      <ShortList items={data.items} renderItem={renderCertificate} />
      <Notes notes={notes} />
    </>
  );
};

const styles = StyleSheet.create({
  ladders: {flexDirection: 'row', gap: space.md},
  classes: {flexDirection: 'row', gap: space.xs},
});

export default EnergySection;
