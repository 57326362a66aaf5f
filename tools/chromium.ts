import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const found = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);
  if (!found) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM to its path.');
  return found;
}

/** Software rendering, so that pictures are the same with or without a GPU. */
const BACKEND_FLAGS = {
  webgpu: [
    '--enable-unsafe-webgpu',
    '--enable-features=Vulkan',
    '--use-vulkan=swiftshader',
    '--use-webgpu-adapter=swiftshader',
    '--use-angle=swiftshader',
  ],
  webgl2: [],
};

export type Backend = keyof typeof BACKEND_FLAGS;

export function chromiumOptions(backend: Backend = 'webgl2') {
  return {
    executablePath: process.env.CHROMIUM ?? findChromium(),
    args: ['--enable-unsafe-swiftshader', '--disable-quic', ...BACKEND_FLAGS[backend]],
  };
}
