/** A mistake in a command's flags or settings, told without a stack trace. */
export class UsageError extends Error {}

const isUsageError = (error: unknown): error is Error =>
  error instanceof UsageError ||
  (error instanceof Error &&
    'code' in error &&
    /^(ERR_PARSE_ARGS|EADDRINUSE)/.test(String(error.code)));

export const runCommand = async (command: () => Promise<void>) => {
  try {
    await command();
  } catch (error) {
    console.error(isUsageError(error) ? error.message : error);
    process.exit(1);
  }
};

/** Closes cleanly on Ctrl-C or a service manager's stop. A second signal kills. */
export const closeOnSignal = (close: () => Promise<unknown>) => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await close();
      process.exit(0);
    });
  }
};
