import { transformFileAsync } from '@babel/core';
import type { StorybookConfig } from '@storybook/react-native-web-vite';
import type { Plugin as EsbuildPlugin } from 'esbuild';
import { mergeConfig } from 'vite';
import vendorDirectories from '../dev/preview/vendorDirectories.json' with { type: 'json' };

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

/** Vite pre-bundles packages without Babel, but these ship uncompiled worklets. */
const compilePackageWorklets: EsbuildPlugin = {
  name: 'compile-package-worklets',
  setup(build) {
    const filter = /(react-native-sortables|@gorhom.bottom-sheet).*\.js$/;

    build.onLoad({ filter }, async ({ path }) => {
      const result = await transformFileAsync(path, {
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [WORKLETS_PLUGIN],
      });
      return { contents: result?.code ?? '', loader: 'jsx' };
    });
  },
};

const config: StorybookConfig = {
  stories: ['../src/**/*.stories.tsx'],
  framework: {
    name: '@storybook/react-native-web-vite',
    options: { pluginReactOptions: { babel: { plugins: [WORKLETS_PLUGIN] } } },
  },
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
  staticDirs: [
    { from: '../.output/storybook', to: '/sample' },
    ...Object.entries(vendorDirectories).map(([urlPath, directory]) => ({
      from: `../${directory}`,
      to: urlPath,
    })),
  ],
  viteFinal: viteConfig =>
    mergeConfig(viteConfig, {
      // With the default fields, moment and its French locale load separate copies.
      resolve: { mainFields: ['browser', 'module', 'main'] },
      server: { watch: { ignored: ['**/.output/**', '**/server/**'] } },
      optimizeDeps: {
        // Each icon is an entry of its own, which would restart the pre-bundling.
        exclude: ['lucide-react-native'],
        include: ['react-native-svg'],
        esbuildOptions: { plugins: [compilePackageWorklets] },
      },
    }),
};

export default config;
