import { WebGPURenderer } from 'three/webgpu';
import { FlightScene } from '../../../src/components/scene/FlightScene';
import { outlookFor } from '../../../src/services/weather/outlook';
import type { Shot } from '../shot';

async function createStage() {
  const renderer = new WebGPURenderer({ alpha: false, depth: false });
  await renderer.init();
  const scene = await FlightScene.create(renderer);
  return {
    backend: 'isWebGPUBackend' in renderer.backend ? 'webgpu' : 'webgl2',
    /** Draws a shot. Returns it as a PNG data URL, with what the frame cost. */
    draw({ eye, conditions, view, pixelsPerPt, fromS, toS }: Shot) {
      scene.show(outlookFor(conditions));
      if (fromS !== toS) {
        const speedMs = 48;
        scene.draw({ ...eye, xM: eye.xM - speedMs * (toS - fromS) }, fromS, view, pixelsPerPt);
      }
      renderer.info.reset();
      scene.draw(eye, toS, view, pixelsPerPt);
      const { drawCalls, triangles } = renderer.info.render;
      return { drawCalls, triangles, png: renderer.domElement.toDataURL() };
    },
  };
}

declare global {
  var stage: ReturnType<typeof createStage>;
}

globalThis.stage = createStage();
