import { defineConfig } from 'vite';

export default defineConfig({
  publicDir: false,
  build: {
    outDir: '.cache/native',
    emptyOutDir: false,
    minify: false,
    lib: { entry: 'cpp/test/cases.ts', formats: ['iife'], name: 'cases', fileName: 'cases' },
  },
});
