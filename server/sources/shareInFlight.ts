type Flight<Value> = {
  result: Promise<Value>;
  controller: AbortController;
  waiters: number;
};

/**
 * Lets everyone who asks for one key share one call, which is aborted when its
 * last waiter leaves. A waiter without a signal stays to the end.
 */
export const shareInFlight = <Value>() => {
  const flights = new Map<string, Flight<Value>>();

  const forget = (key: string, flight: Flight<Value>) => {
    if (flights.get(key) === flight) {
      flights.delete(key);
    }
  };

  const launch = (
    key: string,
    start: (signal: AbortSignal) => Promise<Value>,
  ) => {
    const controller = new AbortController();
    const flight: Flight<Value> = {
      controller,
      waiters: 0,
      result: start(controller.signal).finally(() => forget(key, flight)),
    };
    flights.set(key, flight);
    return flight;
  };

  return (
    key: string,
    start: (signal: AbortSignal) => Promise<Value>,
    signal?: AbortSignal,
  ) =>
    new Promise<Value>((resolve, reject) => {
      signal?.throwIfAborted();
      const flight = flights.get(key) ?? launch(key, start);
      const leave = () => {
        reject(signal?.reason);
        flight.waiters -= 1;
        if (flight.waiters === 0) {
          forget(key, flight);
          flight.controller.abort();
        }
      };
      flight.waiters += 1;
      signal?.addEventListener('abort', leave, {once: true});
      flight.result
        .finally(() => signal?.removeEventListener('abort', leave))
        .then(resolve, reject);
    });
};
