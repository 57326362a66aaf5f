import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** cpp/NativeLua.cpp. `mailbox` is an ArrayBuffer, and `serve` is called before the method returns. */
export interface Spec extends TurboModule {
  open(prelude: string, mailbox: CodegenTypes.UnsafeObject, serve: () => number): number;
  call(id: number, length: number, mailbox: CodegenTypes.UnsafeObject, serve: () => number): number;
  close(id: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLua');
