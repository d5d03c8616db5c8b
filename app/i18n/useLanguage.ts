import {FORMATS} from '@lopin/domain/format';
import {languageOf} from '@lopin/domain/language';
import {useAppSelector} from '../redux/hooks';
import {useDevice} from '../services/device/useDevice';

export const useLanguage = () => {
  const {localeTag} = useDevice();
  const chosen = useAppSelector(state => state.preferences.language);
  return chosen ?? languageOf(localeTag);
};

export const useFormat = () => FORMATS[useLanguage()];
