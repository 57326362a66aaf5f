import { defineConfig } from 'vite';

export default defineConfig({
  publicDir: false,
  // wasmoon finds its wasm beside its own script, so it stays in node_modules.
  ssr: { noExternal: true, external: ['wasmoon'] },
  build: {
    ssr: 'tools/cli/main.ts',
    outDir: 'dist/cli',
    target: 'node20',
    rolldownOptions: { output: { entryFileNames: 'fss.mjs', chunkFileNames: '[name].mjs' } },
  },
});
