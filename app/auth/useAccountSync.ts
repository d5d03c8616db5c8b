export const useAccountSync = () => {};
