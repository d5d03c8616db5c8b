import type {Format} from '@lopin/domain/format';
import type {Candidate, Reason} from '@lopin/domain/listing';
import {plotHeading} from '@lopin/domain/wording/plotHeading';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat, useLanguage} from '../../i18n/useLanguage';
import {space} from '../../styles/tokens';
import Badge from '../../ui/Badge';
import PlotCard from '../../ui/PlotCard';
import PinMark from '../map/PinMark';
import type {markOf} from './CandidateMap';

const valueOf = (reason: Reason, format: Format): string => {
  switch (reason.kind) {
    case 'certificateId':
      return reason.id;
    case 'certificateDate':
      return format.date(reason.date);
    case 'ratings':
      return `${reason.energyClass}/${reason.ghgClass}`;
    case 'livingArea':
    case 'landArea':
      return format.area(reason.value);
    case 'consumption':
      return format.quantity(reason.value, 'kWh/m²');
    case 'emissions':
      return format.quantity(reason.value, 'kg\u00a0CO₂/m²');
    case 'yearlyCost':
      return format.euros(reason.value);
    case 'distance':
      return format.distance(reason.value);
    default:
      return '';
  }
};

type Props = {
  candidate: Candidate;
  /** The same as its pin on the map. */
  mark: ReturnType<typeof markOf>;
  isMatch: boolean;
  onPress: () => void;
};

const CandidateCard = ({candidate, mark, isMatch, onPress}: Props) => {
  const {t} = useTranslation('listing');
  const format = useFormat();
  const {plot, address, reasons, differences} = candidate;
  // A corner plot has several addresses: show the one that matched.
  const street = plot.addresses?.find(({label}) => label === address)?.street;
  const {title, subtitle} = plotHeading({...plot, street}, useLanguage());

  const word = (list: Reason[]) =>
    list
      .map(reason =>
        t(`reasons.${reason.kind}`, {value: valueOf(reason, format)}),
      )
      .join(', ');
  const why = word(reasons).replace(/^./, first => first.toUpperCase());

  const badges = [
    isMatch && (
      <Badge
        key="match"
        tone="success"
        icon="check"
        label={t('candidates.match')}
      />
    ),
    differences.length > 0 && (
      <Badge
        key="differences"
        tone="warning"
        label={t('candidates.differences', {list: word(differences)})}
      />
    ),
  ];

  return (
    <View>
      <PlotCard
        outline={plot.geometry}
        title={title}
        lines={[subtitle, why]}
        badges={badges.some(Boolean) && badges}
        onPress={onPress}
      />
      <View aria-hidden style={styles.rank}>
        <PinMark {...mark} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  rank: {
    position: 'absolute',
    top: -space.xs,
    left: -space.xs,
    pointerEvents: 'none',
  },
});

export default CandidateCard;
