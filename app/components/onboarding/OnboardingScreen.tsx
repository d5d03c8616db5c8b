import Screen from '../../common/Screen';
import type {ScreenProps} from '../../navigation/routes';
import Button from '../../ui/Button';

const OnboardingScreen = ({navigation}: ScreenProps<'Onboarding'>) => (
  <Screen>
    <Button
      label="Open the map"
      onPress={() => navigation.reset({routes: [{name: 'Map'}]})}
    />
  </Screen>
);

export default OnboardingScreen;
