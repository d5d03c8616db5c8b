import type {NoiseZone} from '@lopin/domain/noise';
import {wordNoise} from '@lopin/domain/wording/noise';
import {useLanguage} from '../../../i18n/useLanguage';
import EntryRow from '../parts/EntryRow';
import FactRows from '../parts/FactRows';
import Notes from '../parts/Notes';

type Props = {data: NoiseZone};

const NoiseSection = ({data}: Props) => {
  const {finding, facts, notes} = wordNoise(data, useLanguage());
  return (
    <>
      <EntryRow entry={finding} />
      <FactRows facts={facts} />
      <Notes notes={notes} />
    </>
  );
};

export default NoiseSection;
