import Screen from '../../common/Screen';

const PaywallScreen = () => <Screen title="Paywall">{null}</Screen>;

export default PaywallScreen;
