import Screen from '../../common/Screen';

const MapScreen = () => (
  <Screen title="Map" tab="Map">
    {null}
  </Screen>
);

export default MapScreen;
