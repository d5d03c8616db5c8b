import {useState} from 'react';
import {devApi} from '../devApi';
import Group from './Group';

type Failing = {municipality: string; addresses: string[]};

const SearchPanel = () => {
  const [failing, setFailing] = useState<Failing>();
  const handleFail = () =>
    devApi<Failing>('POST', '/dev/unresolved', {}).then(setFailing);

  return (
    <Group title="Search">
      <p>
        A certificate that has no plot goes to the geocoder, with one retry.
      </p>
      <button onClick={handleFail}>Fail three of them twice</button>
      {failing && (
        <p role="status">
          {failing.addresses.length > 0
            ? `Search ${failing.municipality} for houses. These come back unresolved, once: ${failing.addresses.join('; ')}.`
            : `Every certificate of ${failing.municipality} has its plot.`}
        </p>
      )}
    </Group>
  );
};

export default SearchPanel;
