import Screen from '../common/Screen';

const SignInScreen = () => <Screen title="SignIn">{null}</Screen>;

export default SignInScreen;
