/** A mistake in a command's flags or settings, told without a stack trace. */
export class UsageError extends Error {}

const FIRST_PARENT = process.ppid;

const isUsageError = (error: unknown): error is Error =>
  error instanceof UsageError ||
  (error instanceof Error &&
    'code' in error &&
    /^(ERR_PARSE_ARGS|EADDR|EACCES|ENOTDIR|EROFS)/.test(String(error.code)));

export const runCommand = async (command: () => Promise<void>) => {
  try {
    await command();
  } catch (error) {
    console.error(isUsageError(error) ? error.message : error);
    process.exit(1);
  }
};

/** Closes cleanly on Ctrl-C, a service manager's stop, or the end of `npm run`. */
export const closeOnSignal = (close: () => Promise<unknown>) => {
  let closing: Promise<never> | undefined;
  // Once, since Ctrl-C can come from both the terminal and npm.
  const stop = () => (closing ??= close().then(() => process.exit(0)));
  process.on('SIGINT', stop).on('SIGTERM', stop);

  // npm hands a signal to its shell, and Debian's dies without passing it on.
  if (process.env.npm_lifecycle_event) {
    setInterval(() => process.ppid !== FIRST_PARENT && stop(), 100).unref();
  }
};
