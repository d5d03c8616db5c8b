import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {releaseApiUrl} from './app/config/apiUrl';
import {createPhoneDevice} from './app/services/device/phone/createPhoneDevice';

const device = createPhoneDevice(releaseApiUrl());
const Lopin = () => <App device={device} />;

AppRegistry.registerComponent(name, () => Lopin);
