import {shortRef} from '@lopin/domain/cadastralRef';
import {plotLink} from '@lopin/domain/links';
import type {Tour} from '../../tour';
import {sendToPhone} from '../remote';
import Group from './Group';

const openPlot = (cadastralRef: string) =>
  sendToPhone({
    type: 'incoming',
    incoming: {kind: 'link', url: plotLink(cadastralRef)},
  });

type Props = {tour: Tour | null};

const TourPanel = ({tour}: Props) => {
  const [first] = tour?.stops ?? [];
  return (
    <Group title="Things to try" isOpen>
      <ul>
        <li>Tap a plot. Drag to pan, scroll to zoom, and switch the layers.</li>
        {tour && first && (
          <li>
            In the search bar, type <code>{first.address}</code> or{' '}
            <code>
              {tour.townName} {shortRef(first.cadastralRef)}
            </code>
            .
          </li>
        )}
        <li>
          Sign in with any email address: its code lands in the mailbox below.
        </li>
        <li>
          Take the 24-hour pass, which costs nothing here. Then export a PDF, or
          search for F and G houses within a 10-minute walk.
        </li>
      </ul>
      <div className="buttons">
        {tour?.stops.map(stop => (
          <button key={stop.id} onClick={() => openPlot(stop.cadastralRef)}>
            {stop.label}
          </button>
        ))}
      </div>
    </Group>
  );
};

export default TourPanel;
