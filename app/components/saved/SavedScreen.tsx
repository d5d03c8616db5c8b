import Screen from '../../common/Screen';

const SavedScreen = () => (
  <Screen title="Saved" tab="Saved">
    {null}
  </Screen>
);

export default SavedScreen;
