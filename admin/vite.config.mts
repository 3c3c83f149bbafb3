import { defineConfig } from 'vite';

export default defineConfig({
  // Relative asset URLs let the page be served from any path.
  base: './',
  build: {
    sourcemap: true,
    // The page is one screen that needs all of its code, so splitting the bundle gains nothing.
    chunkSizeWarningLimit: 750,
    rollupOptions: {
      onwarn(warning, reportWarning) {
        // TanStack Query's "use client" directives matter only to React Server Components.
        if (warning.code !== 'MODULE_LEVEL_DIRECTIVE') reportWarning(warning);
      },
    },
  },
});
