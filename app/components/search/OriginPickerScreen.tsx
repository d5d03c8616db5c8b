import Screen from '../../common/Screen';

const OriginPickerScreen = () => <Screen title="OriginPicker">{null}</Screen>;

export default OriginPickerScreen;
