import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Some or all of a pad's inputs, by the system's own names. */
type SystemPad = { id: string; name: string; inputs: { [input: string]: number } };

/** Every pad that the system has paired or has plugged in. */
export interface Spec extends TurboModule {
  /** Starts the events, beginning with `onPad` for each pad already there. */
  watch(): void;
  unwatch(): void;
  readonly onPad: CodegenTypes.EventEmitter<SystemPad>;
  readonly onPadGone: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeGamepad');
