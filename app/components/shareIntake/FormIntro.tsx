import type {ListingAnswer} from '@lopin/domain/listing';
import {useTranslation} from 'react-i18next';
import Intro from '../../ui/Intro';

type Props = {answer?: ListingAnswer};

/** Says why the form is there, and what would help. */
const FormIntro = ({answer}: Props) => {
  const {t} = useTranslation('listing');
  if (!answer || answer.candidates.length > 0) {
    return (
      <Intro
        role="status"
        title={t('start.title')}
        message={t('start.message')}
      />
    );
  }
  const {unreadPage, missing = 'none', unplacedAddress, facts} = answer;
  const context = facts.propertyType === 'land' ? 'land' : undefined;
  const sentences = [
    unreadPage && t(`why.${unreadPage}`),
    unplacedAddress
      ? t('why.unplaced', {address: unplacedAddress})
      : t(`why.${missing}`, {context}),
  ];
  return (
    <Intro
      role="status"
      title={t('unmatched')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
};

export default FormIntro;
