import {createRoot} from 'react-dom/client';
import App from '../../App';
import type {DevInfo} from '../tour';
import {createPreviewDevice} from './createPreviewDevice';
import {devApi} from './devApi';
import Workbench from './panel/Workbench';
import './page.css';

const MIN_WORKBENCH_WIDTH = 800;

const info = await devApi<DevInfo>('GET', '/dev/info');

// The workbench frames this same page at a phone's width, where it shows the app.
createRoot(document.getElementById('root') as HTMLElement).render(
  window.innerWidth >= MIN_WORKBENCH_WIDTH ? (
    <Workbench info={info} />
  ) : (
    <App device={createPreviewDevice(info)} />
  ),
);
