import { useEffect, useRef } from 'react';
import { WebGPURenderer } from 'three/webgpu';
import type { SceneCanvasProps } from './canvasTypes';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

/** In a browser without WebGPU, three draws the same scene through WebGL2. */
export function SceneCanvas({ onMount }: SceneCanvasProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(
    () =>
      onMount(() => ({
        renderer: new WebGPURenderer({
          canvas: canvas.current ?? undefined,
          alpha: false,
          depth: false,
        }),
        present() {},
      })),
    [onMount],
  );
  return <canvas ref={canvas} style={FILL} />;
}
