export const useSheetCacheSync = () => {};
