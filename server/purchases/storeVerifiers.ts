export type StoreVerifiers = object;
export const createStoreVerifiers = (): StoreVerifiers => ({});
