import { lingui } from '@lingui/vite-plugin';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  logLevel: 'warn',
  plugins: [react(), lingui({ macroTransform: true, cwd: import.meta.dirname })],
  // The content security policy allows no font or script in a data address.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1000 },
  server: { proxy: { '/office/api': { target: 'http://127.0.0.1:3000', changeOrigin: false } } },
});
