/** Beyond this the Kármán-Tsien rule runs away; the flow is long supersonic by then. */
const MOST_COMPRESSION = 0.5;
const LEAST_TEMPERATURE = 0.3;

/** The oncoming air, with the Kármán-Tsien rule. Speeds and temperatures are ratios to its own. */
export class Freestream {
  readonly machSquared: number;
  readonly logReynolds: number;
  private readonly lambda: number;

  constructor(
    readonly reynolds: number,
    mach: number,
  ) {
    this.machSquared = mach * mach;
    this.logReynolds = Math.log(reynolds);
    this.lambda = this.machSquared / (1 + Math.sqrt(1 - this.machSquared)) ** 2;
  }

  /** The true speed where the incompressible solution has `speed`. */
  edgeSpeed(speed: number): number {
    return (speed * (1 - this.lambda)) / this.expansion(speed);
  }

  pressureCoefficient(speed: number): number {
    return ((1 - speed * speed) * (1 + this.lambda)) / this.expansion(speed);
  }

  temperature(edgeSpeed: number): number {
    return Math.max(LEAST_TEMPERATURE, 1 + 0.2 * this.machSquared * (1 - edgeSpeed * edgeSpeed));
  }

  isSupersonic(speed: number): boolean {
    const edgeSpeed = this.edgeSpeed(speed);
    return this.machSquared * edgeSpeed * edgeSpeed > this.temperature(edgeSpeed);
  }

  private expansion(speed: number): number {
    return 1 - Math.min(MOST_COMPRESSION, this.lambda * speed * speed);
  }
}
