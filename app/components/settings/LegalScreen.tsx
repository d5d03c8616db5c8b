import Screen from '../../common/Screen';

const LegalScreen = () => <Screen title="Legal">{null}</Screen>;

export default LegalScreen;
