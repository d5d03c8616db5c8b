const perMinute = (max: number) => ({max, timeWindow: 60_000});

/** Per client address. Phones share addresses behind their carrier, hence the room. */
export const RATE_LIMITS = {
  standard: perMinute(600),
  tiles: perMinute(6000),
  signIn: perMinute(10),
  reports: perMinute(10),
  receipts: perMinute(60),
  shares: perMinute(20),
  zones: perMinute(20),
};
