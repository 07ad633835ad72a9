import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

const fromHere = (path) => fileURLToPath(new URL(path, import.meta.url));

// Libraries keep their browser code in .web.js files, and some publish JSX in .js files.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

const jsxInOurFiles = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform(code, id) {
    if (!id.endsWith('.js') || id.includes('/node_modules/')) return null;
    return transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } });
  },
};

export default defineConfig(({ mode }) => ({
  root: fromHere('.'),
  // One cache per mode, so that the tests' server can run beside yours.
  cacheDir: fromHere(`../node_modules/.vite/${mode}`),
  plugins: [jsxInOurFiles],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // Only the plugin above imports it, so the dependency scan would find it late and reload.
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    outDir: fromHere('../build/browser'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    // Libraries say "use client" for server rendering, of which there is none here.
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
}));
