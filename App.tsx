import Navigator from './app/navigation/Navigator';
import Providers from './app/providers/Providers';
import type {Device} from './app/services/device/Device';

type Props = {device: Device};

const App = ({device}: Props) => (
  <Providers device={device}>
    <Navigator />
  </Providers>
);

export default App;
