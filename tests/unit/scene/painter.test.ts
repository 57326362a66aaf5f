import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { RenderScale } from '../../../src/components/scene/RenderScale';
import { ScenePainter } from '../../../src/components/scene/ScenePainter';
import { DEFAULT_CONDITIONS, PRESETS } from '../../../src/services/weather/conditions';
import { eyeOnFinal, LANDSCAPE } from '../../../tools/gallery/shot';

describe('the render scale', () => {
  /** Flies on a GPU that makes 60 frames a second only up to some scale. */
  function fly(scale, seconds, affordable) {
    let changes = 0;
    for (let timeS = 0; timeS < seconds;) {
      const before = scale.pixelsPerPt;
      const frameS = before > affordable ? 1 / 30 : 1 / 60;
      scale.recordFrame(frameS);
      if (scale.pixelsPerPt !== before) changes++;
      timeS += frameS;
    }
    return changes;
  }

  it('drops while frames run late, stops hunting, and recovers', () => {
    const scale = new RenderScale(3);
    fly(scale, 3, 1.5);
    expect(scale.pixelsPerPt).toBe(1.5);
    fly(scale, 130, 1.5);
    expect(fly(scale, 100, 1.5)).toBeLessThanOrEqual(2);
    fly(scale, 900, 2);
    expect(scale.pixelsPerPt).toBe(2);
  });

  it('ignores one stalled frame', () => {
    const scale = new RenderScale(2);
    scale.recordFrame(5);
    expect(fly(scale, 2, 2)).toBe(0);
  });
});

describe('the painter', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('rests in a pause, and wakes on the next frame for a switch', () => {
    const scene = { show: vi.fn(), draw: vi.fn() };
    const painter = new ScenePainter(scene, () => {}, DEFAULT_CONDITIONS, 2);
    const framesDrawn = (frames, conditions) => {
      scene.draw.mockClear();
      for (let frame = 0; frame < frames; frame++) {
        vi.advanceTimersByTime(17);
        painter.paint(eyeOnFinal(-1000), 5, LANDSCAPE, conditions);
      }
      return scene.draw.mock.calls.length;
    };
    framesDrawn(3, DEFAULT_CONDITIONS);
    expect(framesDrawn(60, DEFAULT_CONDITIONS)).toBe(0);
    const night = { ...DEFAULT_CONDITIONS, ...PRESETS.night };
    expect(framesDrawn(1, night)).toBe(1);
    expect(framesDrawn(60, night)).toBe(29);
  });
});
