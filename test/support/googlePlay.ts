import {androidpublisher} from '@googleapis/androidpublisher';
import Fastify from 'fastify';
import {OAuth2Client} from 'google-auth-library';
import {exportSPKI, generateKeyPair, SignJWT} from 'jose';

const PURCHASES = '/androidpublisher/v3/applications/fr.lopin.app/purchases/*';
const push = {audience: 'lopin-push', account: 'push@example.com'};

/** Google's real client libraries, pointed at a local server that answers as Play does. */
export const startGooglePlay = async () => {
  const keys = await generateKeyPair('RS256');
  /** By path under `purchases/`: a resource, or a status to fail with. */
  const answers = new Map<string, object | number>();
  const posted: string[] = [];

  const server = Fastify();
  server.get('/certs', async () => ({test: await exportSPKI(keys.publicKey)}));
  server.get(PURCHASES, ({params}: any, reply) => {
    const answer = answers.get(params['*']) ?? 400;
    return typeof answer === 'number'
      ? reply.code(answer).send({error: {code: answer, message: 'Refused'}})
      : reply.send(answer);
  });
  server.post(PURCHASES, ({params}: any, reply) => {
    posted.push(params['*']);
    reply.code(204).send();
  });
  const rootUrl = await server.listen({host: '127.0.0.1', port: 0});
  const noProxy = [rootUrl];

  return {
    answers,
    posted,
    clients: {
      push,
      publisher: androidpublisher({
        version: 'v3',
        rootUrl,
        noProxy,
        retry: false,
      }),
      identity: new OAuth2Client({
        endpoints: {oauth2FederatedSignonPemCertsUrl: `${rootUrl}/certs`},
        transporterOptions: {noProxy},
      }),
    },
    pushToken: (claims?: object) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: push.audience,
        email: push.account,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({alg: 'RS256', kid: 'test'})
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(keys.privateKey),
    close: () => server.close(),
  };
};
