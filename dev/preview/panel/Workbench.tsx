import type {DevInfo} from '../../tour';
import AccountsPanel from './AccountsPanel';
import ListingsPanel from './ListingsPanel';
import PhonePanel from './PhonePanel';
import SearchPanel from './SearchPanel';
import SourcesPanel from './SourcesPanel';
import TourPanel from './TourPanel';
import './workbench.css';

const DATA_NOTICES = {
  sample:
    'Sample data. This town is generated: none of its plots, prices or risks is real.',
  folder:
    'Data from a folder. A source that has no file there answers that it has nothing.',
  live: 'Live public sources. Mail and the stores are still stand-ins.',
};

type Props = {info: DevInfo};

const Workbench = ({info}: Props) => (
  <div className="workbench">
    <iframe
      title="Lopin on a phone"
      src={window.location.search ? window.location.href + '&phone' : '/?phone'}
      allow="clipboard-write"
    />
    <aside>
      <h1>Lopin preview</h1>
      <p className="notice">{DATA_NOTICES[info.data]}</p>
      <TourPanel tour={info.tour} />
      <AccountsPanel />
      <ListingsPanel />
      <PhonePanel />
      {info.data !== 'live' && (
        <>
          <SourcesPanel />
          <SearchPanel />
        </>
      )}
    </aside>
  </div>
);

export default Workbench;
