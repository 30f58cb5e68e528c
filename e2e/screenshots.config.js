import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config';

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 375, height: 667 }, safeAreaInsets: { top: 20, bottom: 0 } },
  german: { locale: 'de-DE' },
  'large-text': { fontScale: 2 },
};

export default defineConfig({
  ...testConfig,
  testDir: 'tours',
  webServer: testConfig.webServer.map((server) => ({ ...server, cwd: '..' })),
  projects: Object.entries(VARIANTS).map(([name, options]) => ({
    name,
    use: { inspection: 'screenshot', deviceScaleFactor: 2, ...options },
  })),
});
