import {useEffect, useState, type ReactNode} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import SignInGate from '../auth/SignInGate';
import {openStore} from '../redux/openStore';
import type {AppStore} from '../redux/store';
import type {Device} from '../services/device/Device';
import {DeviceContext} from '../services/device/useDevice';
import {colors} from '../styles/tokens';
import Toasts from '../ui/Toasts';
import BackgroundWork from './BackgroundWork';
import Translations from './Translations';

type Props = {device: Device; children: ReactNode};

const Providers = ({device, children}: Props) => {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    openStore(device).then(setStore);
  }, [device]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      {store && (
        <DeviceContext value={device}>
          <Provider store={store}>
            <SafeAreaProvider initialMetrics={device.screenMetrics}>
              <Translations>
                <BackgroundWork />
                <SignInGate>{children}</SignInGate>
                <Toasts />
              </Translations>
            </SafeAreaProvider>
          </Provider>
        </DeviceContext>
      )}
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.surface},
});

export default Providers;
