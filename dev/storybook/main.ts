import type { StorybookConfig } from '@storybook/react-native-web-vite';
import { mergeConfig } from 'vite';

const config: StorybookConfig = {
  stories: ['../../src/**/*.stories.tsx'],
  framework: {
    name: '@storybook/react-native-web-vite',
    options: { pluginReactOptions: { babel: { plugins: ['react-native-worklets/plugin'] } } },
  },
  // Pre-bundling skips Babel, and this package's gallery throws without the worklets plugin.
  viteFinal: viteConfig =>
    mergeConfig(viteConfig, { optimizeDeps: { exclude: ['react-native-zoom-toolkit'] } }),
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
};

export default config;
