/** Gives a function that runs work one piece at a time, in order, even after a failure. */
export const takeTurns = () => {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>) => {
    const result = last.then(work, work);
    last = result;
    return result;
  };
};
