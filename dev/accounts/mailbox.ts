import {z} from 'zod';
import type {Mail, Mailer} from '../../server/accounts/mailer';
import type {Api} from '../../server/http/createApi';

const MAX_KEPT = 1000;

/** Keeps mail in memory instead of sending it. */
export const createMailbox = () => {
  const newestFirst: Mail[] = [];
  const mailer: Mailer = {
    send: async mail => {
      newestFirst.unshift(mail);
      newestFirst.splice(MAX_KEPT);
    },
  };
  const querystring = z.object({
    to: z.string().trim().toLowerCase().optional(),
  });
  const addRoutes = (app: Api) =>
    app.get('/dev/mail', {schema: {querystring}}, ({query}) => ({
      items: newestFirst.filter(({to}) => !query.to || to === query.to),
    }));
  return {mailer, addRoutes};
};
