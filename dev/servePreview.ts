import type {IncomingMessage} from 'node:http';
import {fileURLToPath} from 'node:url';
import {build, createServer, preview} from 'vite';

const root = fileURLToPath(new URL('preview', import.meta.url));
const quiet = {root, logLevel: 'error'} as const;

/** The side panel's airplane mode cuts the app off, but not the panel itself. */
const dropInAirplaneMode = ({headers, url, socket}: IncomingMessage) => {
  if (
    headers.cookie?.includes('airplaneMode=true') &&
    !url?.includes('/dev/')
  ) {
    socket.destroy();
    return false;
  }
};

const listenOptions = (apiUrl: string) => ({
  host: '127.0.0.1',
  proxy: {
    '/api/': {
      target: apiUrl,
      rewrite: (path: string) => path.replace('/api', ''),
      bypass: dropInAirplaneMode,
    },
  },
});

type ViteServer = {
  resolvedUrls: {local: string[]} | null;
  close: () => Promise<void>;
};

const running = (server: ViteServer) => ({
  url: server.resolvedUrls?.local[0] ?? '',
  close: () => server.close(),
});

/** Serves the preview from its source, reloading on each change. */
export const servePreview = async (apiUrl: string) => {
  const server = await createServer({...quiet, server: listenOptions(apiUrl)});
  return running(await server.listen());
};

export const buildPreview = async (outDir: string) => {
  await build({...quiet, build: {outDir, emptyOutDir: true}});
};

/** Serves a production build of the preview, for tests and the benchmark. */
export const serveBuiltPreview = async (apiUrl: string, outDir?: string) =>
  running(
    await preview({
      ...quiet,
      logLevel: 'silent',
      configFile: false,
      build: {outDir},
      preview: {...listenOptions(apiUrl), port: 0},
    }),
  );
