const AccountsPanel = () => null;

export default AccountsPanel;
