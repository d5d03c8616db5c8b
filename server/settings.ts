import {resolve} from 'node:path';
import {z} from 'zod';
import {
  mapSources,
  PUBLIC_SOURCE_URLS,
  SOURCE_NAMES,
  sourceVariable,
} from './sources/baseUrls';
import {UsageError} from './commands/runCommand';

/** Reads the environment through a schema, naming every setting at fault. */
export const readEnvironment = <Schema extends z.ZodType>(
  schema: Schema,
): z.output<Schema> => {
  // A line left empty in an env file means "not set".
  const given = Object.entries(process.env).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given), {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const faults = result.error.issues.map(
      ({path, message}) => `  ${path.join('.')}: ${message}`,
    );
    throw new UsageError(['Check these settings:', ...faults].join('\n'));
  }
  return result.data;
};

const sourceUrlsSchema = z
  .object(
    Object.fromEntries(
      SOURCE_NAMES.map(name => [
        sourceVariable(name),
        z.url({protocol: /^https?$/}).optional(),
      ]),
    ),
  )
  .transform(env => ({
    sourceUrls: mapSources(
      name =>
        env[sourceVariable(name)]?.replace(/\/$/, '') ??
        PUBLIC_SOURCE_URLS[name],
    ),
  }));

/** What the server and every command share: where data comes from and is kept. */
export const dataSettingsSchema = z
  .object({LOPIN_STATE_DIR: z.string().default('state')})
  .transform(env => ({stateDir: resolve(env.LOPIN_STATE_DIR)}))
  .and(sourceUrlsSchema);
export type DataSettings = z.output<typeof dataSettingsSchema>;

const isAddressOrRange = (text: string) =>
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(text.trim())
    .success;

export const serverSettingsSchema = z.object({
  LOPIN_HOST: z.string().default('127.0.0.1'),
  LOPIN_PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOPIN_TOKEN_SECRET: z.string().min(32, 'must hold 32 characters or more'),
  LOPIN_SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: ({input}) =>
      input ? 'must be like smtps://user:password@host' : undefined,
  }),
  LOPIN_MAIL_FROM: z
    .string()
    .regex(/\S@\S/, 'must hold an email address')
    .optional(),
  LOPIN_TRUSTED_PROXIES: z
    .string()
    .refine(
      list => list.split(',').every(isAddressOrRange),
      'must be IP addresses or ranges, comma-separated',
    )
    .optional(),
  LOPIN_CACHE_MB: z.coerce.number().min(1).default(2048),
  LOPIN_LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});
