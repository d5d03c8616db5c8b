import Screen from '../../common/Screen';

const PlotSheetScreen = () => <Screen title="PlotSheet">{null}</Screen>;

export default PlotSheetScreen;
