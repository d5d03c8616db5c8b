import Screen from '../../common/Screen';

const ResultsScreen = () => <Screen title="Results">{null}</Screen>;

export default ResultsScreen;
