import { Linter } from 'eslint';

const words = (text) => text.trim().split(/\s+/);

/** Beyond the language's own: those of Metro, React Native and, last, react-native-webgpu. */
const ON_THE_PHONE = words(`
  __d __r global window self navigator process console performance queueMicrotask
  setTimeout clearTimeout setInterval clearInterval setImmediate
  requestAnimationFrame cancelAnimationFrame AbortController AbortSignal atob btoa
  URL URLSearchParams fetch Request Response Headers XMLHttpRequest Blob File FileReader FormData
  ImageBitmap createImageBitmap GPUBufferUsage GPUMapMode GPURenderBundleEncoder GPUTextureUsage`);

/** Written for React Native, or part of it. */
const NATIVE_PACKAGE =
  /react-native|react-navigation|^(metro-runtime|react|scheduler|whatwg-fetch|regenerator-runtime)$/;

/** Names that a library tests for first, or uses only in parts that the app never calls. */
const NOT_REACHED = {
  // Loaders, XR, video and image elements.
  three: words(`
    document DOMParser TextDecoder ReadableStream ProgressEvent CustomEvent __THREE_DEVTOOLS__
    HTMLCanvasElement HTMLImageElement HTMLVideoElement OffscreenCanvas VideoFrame ImageData
    XRRigidTransform XRWebGLBinding XRWebGLLayer`),
  // Highlighting a web page. The core defines Prism for the grammars.
  prismjs: words('document Element Worker WorkerGlobalScope Prism'),
  // CSS and SVG transforms.
  'd3-interpolate': words('document DOMMatrix WebKitCSSMatrix'),
};

const linter = new Linter();

/** The globals that one bundled module uses and a phone lacks. */
export function missingGlobals({ path, code }) {
  const library = path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];
  if (path === '__prelude__' || (library && NATIVE_PACKAGE.test(library))) return [];
  const known = [...ON_THE_PHONE, ...(NOT_REACHED[library] ?? [])];
  const problems = linter.verify(code, {
    languageOptions: {
      sourceType: 'script',
      globals: Object.fromEntries(known.map((name) => [name, true])),
    },
    linterOptions: { noInlineConfig: true },
    rules: { 'no-undef': 'error' },
  });
  return [
    ...new Set(problems.filter(({ severity }) => severity === 2).map(({ message }) => message)),
  ];
}
