import Screen from '../../common/Screen';

const SettingsScreen = () => (
  <Screen title="Settings" tab="Settings">
    {null}
  </Screen>
);

export default SettingsScreen;
