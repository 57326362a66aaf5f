/** A design, or one of its operating points, that cannot work. The message names the cause. */
export class DesignFault extends Error {}

/** The result, or undefined where the design cannot work. */
export function unlessFaulty<Result>(solve: () => Result): Result | undefined {
  try {
    return solve();
  } catch (error) {
    if (error instanceof DesignFault) return undefined;
    throw error;
  }
}
