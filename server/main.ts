import {createSmtpMailer} from './accounts/mailer';
import {buildServer} from './buildServer';
import {closeOnSignal, runCommand} from './commands/runCommand';
import {createPageFetcher} from './listings/pageFetcher';
import {createStoreVerifiers} from './purchases/storeVerifiers';
import {systemClock} from './runtime';
import {
  dataSettingsSchema,
  readEnvironment,
  serverSettingsSchema,
} from './settings';

await runCommand(async () => {
  const env = readEnvironment(serverSettingsSchema);
  // The operator's folder may be open to all, and accounts.db must not be.
  process.umask(0o077);
  const {app, services} = await buildServer({
    ...readEnvironment(dataSettingsSchema),
    clock: systemClock,
    tokenSecret: env.LOPIN_TOKEN_SECRET,
    mailer: createSmtpMailer(env.LOPIN_SMTP_URL, env.LOPIN_MAIL_FROM),
    storeVerifiers: await createStoreVerifiers(),
    fetchListingPage: createPageFetcher(),
    cacheMaxBytes: env.LOPIN_CACHE_MB * 1024 * 1024,
    trustedProxies: env.LOPIN_TRUSTED_PROXIES,
    logger: {level: env.LOPIN_LOG_LEVEL},
  });
  closeOnSignal(() => app.close());
  await app.listen({host: env.LOPIN_HOST, port: env.LOPIN_PORT});
  services.sales.keepFresh();
});
