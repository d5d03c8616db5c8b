import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type {Routes} from './routes';

export const rootNavigation = createNavigationContainerRef<Routes>();

const waiting: ReturnType<typeof StackActions.push>[] = [];

/** Screens asked for at a cold start wait for the navigator, then for onboarding. */
export const openWaitingScreens = () => {
  const canOpen =
    rootNavigation.isReady() &&
    rootNavigation.getRootState()?.routes[0]?.name !== 'Onboarding';
  if (canOpen) {
    waiting.splice(0).forEach(action => rootNavigation.dispatch(action));
  }
};

/** Opens a screen from outside any screen. */
export const openScreen = <Name extends keyof Routes>(
  name: Name,
  params: Routes[Name],
) => {
  waiting.push(StackActions.push(name, params));
  openWaitingScreens();
};
