import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type Ref,
} from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { SimConditions } from '../../services/weather/conditions';
import { messageOf } from '../../utils/errors';
import { Text } from '../ui/Text';
import { colors, space } from '../ui/theme';
import type { DrawingSurface } from './canvasTypes';
import type { EyePose } from './eyeCamera';
import { FlightScene } from './FlightScene';
import { SceneCanvas } from './SceneCanvas';
import { ScenePainter } from './ScenePainter';
import type { ViewGeometry } from './viewGeometry';

export type { EyePose };

export interface SceneHandle {
  /** Call on every animation frame, paused or not. `flightTimeS` stands still in a pause. */
  draw(eye: EyePose, flightTimeS: number): void;
}

interface Props {
  view: ViewGeometry;
  conditions: SimConditions;
  ref: Ref<SceneHandle>;
}

const LOADING = 'Loading Montreal…';
const NO_GPU =
  'This device has no WebGPU, which the view needs. The instruments, scripts and labs still work.';

async function openScene(open: () => DrawingSurface) {
  let surface: DrawingSurface;
  try {
    surface = open();
    await surface.renderer.init();
  } catch (cause) {
    throw new Error(NO_GPU, { cause });
  }
  return { ...surface, scene: await FlightScene.create(surface.renderer) };
}

export function SceneView({ view, conditions, ref }: Props) {
  const [message, setMessage] = useState<string | undefined>(LOADING);
  // The system can take the GPU away. Each loss gets a new canvas, and the scene is built again.
  const [gpuLosses, setGpuLosses] = useState(0);
  const painter = useRef<ScenePainter>(undefined);
  const latest = useRef({ view, conditions });
  useLayoutEffect(() => {
    latest.current = { view, conditions };
  });

  useImperativeHandle(
    ref,
    () => ({
      draw: (eye, timeS) =>
        painter.current?.paint(eye, timeS, latest.current.view, latest.current.conditions),
    }),
    [],
  );

  const onMount = useCallback((open: () => DrawingSurface) => {
    let mounted = true;
    const opening = openScene(open).then(
      (opened) => {
        if (!mounted) return opened;
        opened.renderer.onDeviceLost = () => mounted && setGpuLosses((count) => count + 1);
        painter.current = new ScenePainter(
          opened.scene,
          opened.present,
          latest.current.conditions,
          PixelRatio.get(),
        );
        setMessage(undefined);
        return opened;
      },
      (error: unknown) => setMessage(messageOf(error)),
    );
    return () => {
      mounted = false;
      painter.current = undefined;
      void opening.then((opened) => {
        opened?.scene.dispose();
        opened?.renderer.dispose();
      });
    };
  }, []);

  return (
    <View
      role="img"
      aria-label="View from the cockpit"
      aria-busy={message === LOADING}
      style={{ width: view.widthPt, height: view.heightPt }}
    >
      <SceneCanvas key={gpuLosses} onMount={onMount} />
      {message && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Text tone="muted" style={styles.message}>
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.ground },
  message: { maxWidth: 340, padding: space.l, textAlign: 'center' },
});
