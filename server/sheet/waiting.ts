/** Gives `work` a signal that aborts after `ms`, or sooner with `signal`. */
export const withPatience = async <Value>(
  ms: number,
  work: (signal: AbortSignal) => Promise<Value>,
  signal?: AbortSignal,
): Promise<Value> => {
  const patience = new AbortController();
  const giveUp = () => patience.abort();
  const timer = setTimeout(giveUp, ms).unref();
  signal?.addEventListener('abort', giveUp);
  try {
    signal?.throwIfAborted();
    return await work(patience.signal);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', giveUp);
  }
};

/** Stops waiting once `signal` aborts; the work itself goes on. */
export const untilAborted = <Value>(
  work: Promise<Value>,
  signal: AbortSignal,
) =>
  new Promise<Value>((resolve, reject) => {
    work.then(resolve, reject);
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
