import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Canvas, type CanvasRef } from 'react-native-webgpu';
import { WebGPURenderer } from 'three/webgpu';
import type { SceneCanvasProps } from './canvasTypes';

export function SceneCanvas({ onMount }: SceneCanvasProps) {
  const canvas = useRef<CanvasRef>(null);
  useEffect(
    () =>
      onMount(() => {
        const context = canvas.current?.getContext('webgpu');
        if (!context) throw new Error('no drawing surface');
        const renderer = new WebGPURenderer({
          canvas: context.canvas,
          context,
          alpha: false,
          depth: false,
        });
        return { renderer, present: () => context.present() };
      }),
    [onMount],
  );
  return <Canvas ref={canvas} style={StyleSheet.absoluteFill} />;
}
