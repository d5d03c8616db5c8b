import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// react-native-toast-message ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Without it, gestures and animations silently do nothing. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\/(app|react-native-gesture-handler)\/.*\.[jt]sx?$/,
      code: /worklet|reanimated/i,
    },
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

export default defineConfig(({mode}) => ({
  plugins: [worklets],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions}, moduleTypes, plugins: [worklets]},
  },
  build: {chunkSizeWarningLimit: 4000, rolldownOptions: {moduleTypes}},
}));
