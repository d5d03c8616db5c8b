import type {Language} from '@lopin/domain/language';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {languageChosen} from '../../redux/preferencesSlice';
import BottomSheet from '../../ui/BottomSheet';
import ListRow from '../../ui/ListRow';
import Segments from '../../ui/Segments';
import Text from '../../ui/Text';

const LanguageRow = () => {
  const {t} = useTranslation('settings', {keyPrefix: 'language'});
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.preferences.language);
  const [isChoosing, setIsChoosing] = useState(false);
  // Each language goes by its own name, for whoever cannot read the present one.
  const options: {value: Language | null; label: string}[] = [
    {value: null, label: t('automatic')},
    {value: 'fr', label: 'Français'},
    {value: 'en', label: 'English'},
  ];

  return (
    <>
      <ListRow
        icon="translate"
        label={t('title')}
        value={options.find(({value}) => value === chosen)?.label}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        title={t('title')}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}>
        <Segments
          label={t('title')}
          options={options}
          value={chosen}
          onChange={language => dispatch(languageChosen(language))}
        />
        <Text variant="small" color="muted">
          {t('detail')}
        </Text>
      </BottomSheet>
    </>
  );
};

export default LanguageRow;
