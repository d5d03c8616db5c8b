import {
  sortOf,
  type SearchRequest,
  type SearchSort,
} from '@lopin/domain/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/tokens';
import BottomSheet from '../../../ui/BottomSheet';
import Chip from '../../../ui/Chip';

type Props = {request: SearchRequest; onChange: (sort: SearchSort) => void};

const SortChip = ({request, onChange}: Props) => {
  const {t} = useTranslation('search', {keyPrefix: 'sort'});
  const [isOpen, setIsOpen] = useState(false);
  const current = sortOf(request);
  const sorts: SearchSort[] = [
    request.areaMode === 'municipalities' ? 'reference' : 'distance',
    'area',
    'newest',
  ];

  const handlePick = (sort: SearchSort) => {
    setIsOpen(false);
    onChange(sort);
  };

  return (
    <View style={styles.holder}>
      <Chip
        label={t(current)}
        aria-label={t('label', {order: t(current)})}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={t('title')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('title')} style={styles.options}>
          {sorts.map(sort => (
            <Chip
              key={sort}
              role="radio"
              icon={sort === current ? 'radiobox-marked' : 'radiobox-blank'}
              label={t(sort)}
              isSelected={sort === current}
              onPress={() => handlePick(sort)}
            />
          ))}
        </View>
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  holder: {flexShrink: 1},
  options: {gap: space.sm},
});

export default SortChip;
