import type { WebGPURenderer } from 'three/webgpu';

export interface DrawingSurface {
  /** Not yet initialised. */
  renderer: WebGPURenderer;
  present(): void;
}

export interface SceneCanvasProps {
  /** Called once the canvas is mounted, with the way to open it. Returns the clean-up. */
  onMount(open: () => DrawingSurface): () => void;
}
