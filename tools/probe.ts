/** What the running app has asked of the GPU and of React, counted from outside it. */
export interface Probe {
  /** Pipelines, shaders, textures and buffers. */
  gpuCreated: number;
  gpuDestroyed: number;
  textureUploads: number;
  drawCalls: number;
  triangles: number;
  reactCommits: number;
  /** The time in each animation-frame callback that drew the scene. */
  frameMs: number[];
}

declare global {
  var probe: Probe;
}

/**
 * For Playwright's `addInitScript`, so it refers to nothing outside itself. With `dryFrameMs`,
 * WebGPU's draws are recorded but not run, and the app sees that much time pass in each frame.
 */
export function installProbe(dryFrameMs?: number): void {
  const counts: Probe = (globalThis.probe = {
    gpuCreated: 0,
    gpuDestroyed: 0,
    textureUploads: 0,
    drawCalls: 0,
    triangles: 0,
    reactCommits: 0,
    frameMs: [],
  });

  const countsOf = {
    gpuCreated: [
      'GPUDevice createRenderPipeline createRenderPipelineAsync createShaderModule createTexture createBuffer',
      'WebGL2RenderingContext createProgram createShader createTexture createBuffer',
    ],
    gpuDestroyed: [
      'GPUTexture destroy',
      'GPUBuffer destroy',
      'WebGL2RenderingContext deleteProgram deleteShader deleteTexture deleteBuffer',
    ],
    textureUploads: [
      'GPUQueue writeTexture copyExternalImageToTexture',
      'WebGL2RenderingContext texImage2D texSubImage2D texImage3D texSubImage3D',
    ],
    drawCalls: ['GPURenderPassEncoder draw drawIndexed'],
  };
  for (const count of Object.keys(countsOf) as (keyof typeof countsOf)[]) {
    for (const [type, ...methods] of countsOf[count].map((line) => line.split(' '))) {
      const prototype = Reflect.get(globalThis, type)?.prototype;
      for (const method of prototype ? methods : []) {
        const original = prototype[method];
        prototype[method] = function (...args: number[]) {
          counts[count]++;
          if (count === 'drawCalls') counts.triangles += (args[0] * args[1]) / 3;
          return original.apply(this, args);
        };
      }
    }
  }

  if (dryFrameMs) GPUQueue.prototype.submit = () => undefined;

  const reactDevTools = {
    supportsFiber: true,
    inject() {},
    onCommitFiberRoot() {
      counts.reactCommits++;
    },
  };
  Object.assign(globalThis, { __REACT_DEVTOOLS_GLOBAL_HOOK__: reactDevTools });

  const request = globalThis.requestAnimationFrame;
  let [frames, lastMs] = [0, 0];
  globalThis.requestAnimationFrame = (callback) =>
    request((nowMs) => {
      if (nowMs !== lastMs) frames++;
      lastMs = nowMs;
      const [drawsBefore, startMs] = [counts.drawCalls, performance.now()];
      callback(dryFrameMs ? frames * dryFrameMs : nowMs);
      if (counts.drawCalls > drawsBefore) counts.frameMs.push(performance.now() - startMs);
    });
}
