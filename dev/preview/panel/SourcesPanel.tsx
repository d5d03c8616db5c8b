import {useEffect, useState} from 'react';
import {SOURCE_NAMES, type SourceName} from '../../../server/sources/baseUrls';
import {devApi} from '../devApi';
import Group from './Group';

const STATES = {
  '': 'working',
  slow: 'slow',
  down: 'down',
  rateLimited: 'rate-limiting',
  cutOff: 'cut off mid-file',
  html: 'answering HTML',
};

type FaultList = {items: {source: SourceName; kind: string}[]};

const SourcesPanel = () => {
  const [faults, setFaults] = useState<FaultList>({items: []});
  useEffect(() => {
    devApi<FaultList>('GET', '/dev/faults').then(setFaults);
  }, []);

  const handleChange = async (source: SourceName, kind: string) => {
    const healed = await devApi<FaultList>(
      'DELETE',
      `/dev/faults?source=${source}`,
    );
    setFaults(
      kind
        ? await devApi<FaultList>('POST', '/dev/faults', {source, kind})
        : healed,
    );
  };

  return (
    <Group title="Public sources">
      <p>The server keeps what it has fetched, so try a fault on a new plot.</p>
      {SOURCE_NAMES.map(name => (
        <label key={name}>
          {name}
          <select
            value={faults.items.find(({source}) => source === name)?.kind ?? ''}
            onChange={({target}) => handleChange(name, target.value)}>
            {Object.entries(STATES).map(([kind, label]) => (
              <option key={kind} value={kind}>
                {label}
              </option>
            ))}
          </select>
        </label>
      ))}
    </Group>
  );
};

export default SourcesPanel;
