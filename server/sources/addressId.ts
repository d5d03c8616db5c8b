/**
 * An address id is `{insee}_{street}_{number}`, then any suffix. Sources differ
 * on its case, so every adapter passes it through here before it is joined.
 */
export const normaliseAddressId = (id: string): string =>
  id.slice(0, 5).toUpperCase() + id.slice(5).toLowerCase();

/** A shorter id is a street or a town, whose point says nothing about a plot. */
export const isHouseNumberId = (id: string): boolean =>
  /^(\d{2}|2[AB])\d{3}_[^_]+_\d+(_|$)/i.test(id);

export const communeOfAddress = (id: string): string => id.slice(0, 5);
