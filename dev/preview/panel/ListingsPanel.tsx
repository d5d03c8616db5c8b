import {useState} from 'react';
import type {SampleListing} from '../../listings/sample';
import {devApi} from '../devApi';
import {sendToPhone} from '../remote';
import Group from './Group';

const ListingsPanel = () => {
  const [samples, setSamples] = useState<SampleListing[]>();
  const [shared, setShared] = useState<SampleListing>();

  // Writing them loads the town, so it waits until the group is opened.
  const handleOpen = () => {
    if (!samples?.length) {
      devApi<{items: SampleListing[]}>('GET', '/dev/listings').then(
        ({items}) => setSamples(items),
        () => setSamples([]),
      );
    }
  };

  const handleShare = (sample: SampleListing) => {
    setShared(sample);
    sendToPhone({
      type: 'incoming',
      incoming: {kind: 'share', listing: sample.listing},
    });
  };

  return (
    <div onClick={handleOpen}>
      <Group title="Share a listing">
        <p>
          {samples?.length !== 0
            ? 'These listings are made up from this town’s certificates, and their sites are stand-ins.'
            : 'There are no sample listings for this data. Paste a link in the search bar.'}
        </p>
        <div className="buttons">
          {samples?.map(sample => (
            <button key={sample.id} onClick={() => handleShare(sample)}>
              {sample.label}
            </button>
          ))}
        </div>
        {shared?.description && (
          <p>
            Copy its description into the form:{' '}
            <code>{shared.description}</code>
          </p>
        )}
      </Group>
    </div>
  );
};

export default ListingsPanel;
