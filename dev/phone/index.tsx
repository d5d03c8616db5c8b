import {LOPIN_DEV_API_URL} from '@env';
import {AppRegistry, Platform} from 'react-native';
import App from '../../App';
import {name} from '../../app.json';
import {createPhoneDevice} from '../../app/services/device/phone/createPhoneDevice';
import {createStandInBilling} from './standInBilling';

// The Android emulator has its own address for the computer that it runs on.
const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
const apiUrl = LOPIN_DEV_API_URL ?? `http://${host}:3000`;

const device = {
  ...createPhoneDevice(apiUrl),
  billing: createStandInBilling(apiUrl),
};
const Lopin = () => <App device={device} />;

AppRegistry.registerComponent(name, () => Lopin);
