import { Gamepads, type PadSource } from '../gamepad/gamepads';
import { standardInputs } from '../gamepad/systemInputs';
import NativeGamepad from './NativeGamepad';
import { connectSteamPad, steamPad } from './steamPad';

const systemPads: PadSource = (sink) => {
  const subscriptions = [
    NativeGamepad.onPad((pad) => sink.report({ ...pad, inputs: standardInputs(pad.inputs) })),
    NativeGamepad.onPadGone((id) => sink.gone(id)),
  ];
  NativeGamepad.watch();
  return () => {
    NativeGamepad.unwatch();
    subscriptions.forEach((subscription) => subscription.remove());
  };
};

export const gamepads = new Gamepads([systemPads, steamPad]);

/** A browser has no need of it, as the computer's own driver presents the pad. */
export const findSteamController: (() => Promise<void>) | undefined = connectSteamPad;
