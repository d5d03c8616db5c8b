import {MAX_MUNICIPALITIES, RESULT_CAPS} from '@lopin/domain/search';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProFeature} from '../../navigation/routes';
import {space} from '../../styles/tokens';
import Icon, {type IconName} from '../../ui/Icon';
import Text from '../../ui/Text';

export const FEATURE_ICONS: Record<ProFeature, IconName> = {
  geohazard: 'terrain',
  planningDetail: 'ruler-square',
  report: 'file-document-outline',
  zones: 'map-clock-outline',
  municipalities: 'city-variant-outline',
  zoneType: 'select-search',
  moreResults: 'format-list-bulleted',
  export: 'table-arrow-right',
};

export const PRO_LIMITS = {
  municipalities: MAX_MUNICIPALITIES.pro,
  results: RESULT_CAPS.pro,
  freeResults: RESULT_CAPS.free,
};

type Props = {except?: ProFeature};

const ProFeatures = ({except}: Props) => {
  const {t} = useTranslation('paywall');
  const features = Object.keys(FEATURE_ICONS) as ProFeature[];
  return (
    <View style={styles.list}>
      <Text variant="strong" role="heading">
        {t(except ? 'alsoIncluded' : 'included')}
      </Text>
      {features
        .filter(feature => feature !== except)
        .map(feature => (
          <View key={feature} style={styles.feature}>
            <Icon name={FEATURE_ICONS[feature]} size={20} color="accent" />
            <Text variant="small" style={styles.name}>
              {t(`features.${feature}.title`, PRO_LIMITS)}
            </Text>
          </View>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.sm + 2, marginVertical: space.xs},
  feature: {flexDirection: 'row', gap: space.md},
  name: {flex: 1},
});

export default ProFeatures;
