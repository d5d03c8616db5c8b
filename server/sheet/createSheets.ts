export const createSheets = (_stores: object) => ({});
