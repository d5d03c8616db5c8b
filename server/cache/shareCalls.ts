export type Call<Value> = (signal: AbortSignal) => Promise<Value>;

/** Stops waiting once `signal` aborts; the work itself goes on. */
export const untilAborted = <Value>(
  work: Promise<Value>,
  signal: AbortSignal,
) =>
  new Promise<Value>((resolve, reject) => {
    const leave = () => reject(signal.reason);
    signal.addEventListener('abort', leave);
    work
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', leave));
    signal.throwIfAborted();
  });

/** Runs one call a key however many ask, and aborts it when the last of them has left. */
export const shareCalls = <Value>() => {
  type Flight = {
    result: Promise<Value>;
    controller: AbortController;
    waiters: number;
  };
  const flights = new Map<string, Flight>();

  const start = (key: string, call: Call<Value>): Flight => {
    const controller = new AbortController();
    const result = call(controller.signal).finally(() => flights.delete(key));
    const flight = {result, controller, waiters: 0};
    flights.set(key, flight);
    return flight;
  };

  const join = async (
    key: string,
    call: Call<Value>,
    signal: AbortSignal,
  ): Promise<Value> => {
    signal.throwIfAborted();
    const flight = flights.get(key) ?? start(key, call);
    if (flight.controller.signal.aborted) {
      // A call that was already sent outlives its waiters and may still answer.
      return untilAborted(flight.result, signal).catch(() =>
        join(key, call, signal),
      );
    }
    flight.waiters += 1;
    try {
      return await untilAborted(flight.result, signal);
    } finally {
      flight.waiters -= 1;
      if (flight.waiters === 0) {
        flight.controller.abort();
      }
    }
  };
  return join;
};
