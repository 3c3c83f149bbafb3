import { defineConfig } from 'vite';

export default defineConfig({
  esbuild: { jsx: 'automatic' },
  define: {
    'process.env.EXPO_PUBLIC_STACK': JSON.stringify(process.env.EXPO_PUBLIC_STACK ?? 'dev'),
  },
});
