import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'warn',
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  // Pre-bundling skips Babel, and this package's gallery throws without the worklets plugin.
  optimizeDeps: { exclude: ['react-native-zoom-toolkit'] },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
});
