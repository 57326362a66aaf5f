import { expect, it } from 'vitest';
import { fss } from '../support/fss';

it('fss scenario prints the samples, and whether the goal was met', () => {
  const [climb] = fss('scenario', 'climb-challenge').results;
  expect(climb.passed).toBe(true);
  expect(climb.samples[0]).toMatchObject({ t: 0, iasKt: 0, aoaDeg: 0, g: 1 });
  expect(climb.samples.at(-1).altM).toBeGreaterThan(940);
  expect(fss('scenario', 'stall-entry').results[0].passed).toBeNull();
});

it('fss scenario lists the names when given another', () => {
  const { status, stdout, stderr } = fss('scenario', 'loop');
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining('stall-entry, icing')]);
});
