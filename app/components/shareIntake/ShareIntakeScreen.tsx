import Screen from '../../common/Screen';

const ShareIntakeScreen = () => <Screen title="ShareIntake">{null}</Screen>;

export default ShareIntakeScreen;
