import Screen from '../../common/Screen';

const SearchScreen = () => (
  <Screen title="Search" tab="Search">
    {null}
  </Screen>
);

export default SearchScreen;
