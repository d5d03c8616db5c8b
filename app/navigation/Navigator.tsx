import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import SignInScreen from '../auth/SignInScreen';
import MapScreen from '../components/map/MapScreen';
import OnboardingScreen from '../components/onboarding/OnboardingScreen';
import PaywallScreen from '../components/paywall/PaywallScreen';
import PlotSheetScreen from '../components/plotSheet/PlotSheetScreen';
import SavedScreen from '../components/saved/SavedScreen';
import OriginPickerScreen from '../components/search/OriginPickerScreen';
import ResultsScreen from '../components/search/ResultsScreen';
import SearchScreen from '../components/search/SearchScreen';
import LegalScreen from '../components/settings/LegalScreen';
import SettingsScreen from '../components/settings/SettingsScreen';
import ShareIntakeScreen from '../components/shareIntake/ShareIntakeScreen';
import {useAppSelector} from '../redux/hooks';
import {colors} from '../styles/tokens';
import {openWaitingScreens, rootNavigation} from './rootNavigation';
import type {Routes} from './routes';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.surface},
};

const Navigator = () => {
  const isOnboarded = useAppSelector(state => state.consent.record !== null);
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={THEME}
      documentTitle={{enabled: false}}
      onReady={openWaitingScreens}
      onStateChange={openWaitingScreens}>
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Map' : 'Onboarding'}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Group screenOptions={{animation: 'none', gestureEnabled: false}}>
          <Stack.Screen name="Map" component={MapScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Saved" component={SavedScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
        <Stack.Screen name="PlotSheet" component={PlotSheetScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="OriginPicker" component={OriginPickerScreen} />
        <Stack.Screen name="ShareIntake" component={ShareIntakeScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
