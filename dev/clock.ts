/** The real time plus a lead, so that a pass can end without anyone waiting. */
export const createMovableClock = (start?: Date) => {
  let leadMs = start ? start.getTime() - Date.now() : 0;
  return {
    now: () => new Date(Date.now() + leadMs),
    leadMs: () => leadMs,
    advance: (ms: number) => {
      leadMs += ms;
    },
  };
};

export type MovableClock = ReturnType<typeof createMovableClock>;
