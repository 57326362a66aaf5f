import { messageOf } from '../../utils/errors';
import type { Aircraft } from '../flight/aircraft';
import type { Flight } from '../flight/flight';
import { LIGHT_TWIN } from '../flight/lightTwin';
import type { Start } from '../flight/start';
import { ScriptConsole } from './console';
import type { DataFiles } from './files/dataFiles';
import { fileServices } from './files/fileServices';
import { flightServices } from './flightServices';
import type { LuaHost } from './luaHost';
import type { Shape } from './overlay';
import { Sandbox, type Failure } from './sandbox';
import { udpServices, type UdpAccess } from './udpServices';
import { weatherServices, type ConditionsAccess } from './weatherServices';
import { textOf, type Bytes } from './wire';

const OVERRUNS_THAT_STOP = 3;
const NO_SHAPES: readonly Shape[] = [];

/** Everything beyond the flight that a script can reach. */
export interface ScriptWorld {
  host: LuaHost;
  files: DataFiles;
  udp: UdpAccess;
  conditions: ConditionsAccess;
}

/** One script flying one flight, in an interpreter of its own. */
export class ScriptRun {
  readonly console = new ScriptConsole();
  status: 'running' | 'stopped' = 'running';

  private readonly sandbox: Sandbox;
  private readonly defined;
  private readonly udp;
  /** Each holds back what a call did until the call has ended well. */
  private readonly effects;
  private readonly overruns = { step: 0, aerodynamics: 0, draw: 0 };
  private detach?: () => void;
  private released?: Promise<unknown>;

  /**
   * Begins `flight` afresh at `start` as the script's aircraft, and joins its every step. A script
   * that fails, now or later, stops with the reason in its console, and the light twin flies on.
   */
  constructor(
    private readonly flight: Flight,
    start: Start | ((aircraft: Aircraft) => Start),
    source: string,
    private readonly world: ScriptWorld,
  ) {
    const startOf = typeof start === 'function' ? start : () => start;
    flight.start(startOf(LIGHT_TWIN), LIGHT_TWIN);
    const aircraft = flightServices(flight);
    const weather = weatherServices(world.conditions);
    this.udp = udpServices(world.udp, this.console);
    this.defined = aircraft.defined;
    this.effects = [aircraft, weather, this.udp];
    this.sandbox = new Sandbox(world.host, source, {
      ...aircraft.services,
      ...weather.services,
      ...this.udp.services,
      ...fileServices(world.files, this.console),
      print: (output) => void this.console.write(textOf(output as Bytes)),
    });
    this.load(startOf);
  }

  /** Calls the script's draw(), for the frame that is about to be shown. */
  draw(): readonly Shape[] {
    if (this.status === 'running' && this.defined.draw) {
      this.settle('draw', this.sandbox.draw(this.flight));
    }
    return this.status === 'running' ? this.sandbox.shapes : NO_SHAPES;
  }

  /** Hands the flight to the light twin. Resolves once ports are closed and files are saved. */
  async stop(): Promise<void> {
    this.status = 'stopped';
    await (this.released ??= this.release());
  }

  private load(startOf: (aircraft: Aircraft) => Start): void {
    const { flight, sandbox, defined } = this;
    const failure = sandbox.load(flight);
    this.finishCall(!failure);
    if (failure) {
      this.fail(failure);
      return void this.stop();
    }
    this.detach = flight.attach({
      role: 'script',
      control: () => this.control(),
      aerodynamics: (coefficients) => {
        if (this.status === 'stopped' || !defined.aerodynamics) return;
        this.settle('aerodynamics', sandbox.aerodynamics(flight, coefficients));
      },
    });
    try {
      flight.start(startOf(defined.aircraft), defined.aircraft);
    } catch (error) {
      if (this.status === 'running') {
        this.fail({ isLate: false, problem: { kind: 'error', text: messageOf(error) } });
      }
    }
    if (this.status === 'running') return sandbox.applyWrites(flight);
    void this.stop();
    flight.start(startOf(LIGHT_TWIN));
  }

  private control(): void {
    if (this.status === 'running' && this.defined.step) {
      this.settle('step', this.sandbox.step(this.flight));
      // A skipped step leaves the controls where the step before it put them.
      if (this.status === 'running') this.sandbox.applyWrites(this.flight);
    }
    // The aircraft cannot be swapped in the middle of its aerodynamics, so every stop ends here.
    if (this.status === 'stopped') void this.stop();
  }

  private finishCall(succeeded: boolean): void {
    for (let i = 0; i < this.effects.length; i++) this.effects[i].finishCall(succeeded);
  }

  private settle(callback: keyof typeof this.overruns, failure: Failure | undefined): void {
    this.finishCall(!failure);
    const overruns = (this.overruns[callback] = failure?.isLate ? this.overruns[callback] + 1 : 0);
    if (!failure) return;
    if (!failure.isLate) return this.fail(failure);
    const text = `${failure.problem.text} and was skipped (${overruns} in a row)`;
    this.console.add({ ...failure.problem, kind: 'warning', text });
    if (overruns === OVERRUNS_THAT_STOP) this.fail();
  }

  private fail(failure?: Failure): void {
    this.status = 'stopped';
    if (failure) this.console.add(failure.problem);
    this.console.add({ kind: 'warning', text: 'Script stopped. The default model is flying.' });
  }

  private release(): Promise<unknown> {
    this.detach?.();
    this.sandbox.close();
    const { flight } = this;
    if (flight.aircraft !== LIGHT_TWIN && flight.aircraft === this.defined.aircraft) {
      flight.setAircraft(LIGHT_TWIN);
    }
    return Promise.all([this.udp.close(), this.world.files.flush()]);
  }
}
