import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { DEV_HOST, getDevPorts } from '../ports.mts';
import { createPageDownloadPlugin } from './pageDownloadPlugin.mts';

const ports = getDevPorts();
const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom)\//;
const WORKLET_SYNTAX =
  /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|with(Timing|Spring|Decay|Repeat))[(<]|\bGesture\./;

/** Vite does not run Babel, and Reanimated's functions throw unless the worklets plugin has processed them. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.(js|tsx?)(\?|$)/, code: WORKLET_SYNTAX },
      async handler(code, id) {
        if (id.includes('node_modules/') && !WORKLET_PACKAGES.test(id)) return null;
        const filename = id.replace(/\?.*/, '');
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          retainLines: true,
          parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }]],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: '../../node_modules/.vite',
  clearScreen: false,
  logLevel: 'warn',
  plugins: [createPageDownloadPlugin(), createWorkletsPlugin(), rnw({ jsxImportSource: 'nativewind' })],
  optimizeDeps: { rolldownOptions: { plugins: [createWorkletsPlugin()] } },
  css: { postcss: { plugins: [tailwindcss()] } },
  define: { 'import.meta.env.SERVER_PORT': ports.server },
  server: { host: DEV_HOST, port: ports.preview, strictPort: true },
  preview: { host: DEV_HOST, port: ports.preview, strictPort: true },
  build: {
    outDir: '../../dist/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 10_000,
    rolldownOptions: { checks: { pluginTimings: false } },
  },
});
