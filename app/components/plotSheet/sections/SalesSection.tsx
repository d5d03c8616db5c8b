import type {SalesData} from '@lopin/domain/sale';
import {wordSale, wordSales} from '@lopin/domain/wording/sales';
import {useLanguage} from '../../../i18n/useLanguage';
import EntryRow from '../parts/EntryRow';
import Group from '../parts/Group';
import Notes from '../parts/Notes';
import ShortList from '../parts/ShortList';

type Props = {data: SalesData};

const SalesSection = ({data}: Props) => {
  const language = useLanguage();
  const {notes, nearby} = wordSales(data, language);
  return (
    <>
      <ShortList
        items={data.items}
        renderItem={sale => (
          <Group>
            <EntryRow entry={wordSale(sale, language)} />
          </Group>
        )}
      />
      <Notes notes={notes} />
      {nearby && <Group {...nearby} />}
    </>
  );
};

export default SalesSection;
