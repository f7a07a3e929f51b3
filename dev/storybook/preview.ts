import type { Preview } from '@storybook/react-native-web-vite';
import '../preview/setUpBrowser';

const preview: Preview = {
  parameters: {
    layout: 'fullscreen',
    viewport: {
      options: {
        regular: { name: '390 × 844', styles: { width: '390px', height: '844px' } },
        small: { name: '320 × 568', styles: { width: '320px', height: '568px' } },
      },
    },
  },
  initialGlobals: { viewport: { value: 'regular' } },
};

export default preview;
