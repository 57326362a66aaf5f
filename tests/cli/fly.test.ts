import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { fss, FSS } from '../support/fss';

const GUSTY = ['--nm', '1', '--wind-dir', '290', '--wind-kt', '15', '--gust-kt', '10', '--wet'];

function traceOf(...args) {
  const path = join(mkdtempSync(join(tmpdir(), 'fss-')), 'trace.csv');
  fss('fly', ...args, '--trace', path);
  const [header, ...rows] = readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(header.map((name, i) => [name, Number(row[i])])));
}

describe('fss fly', () => {
  it('lands from 5 NM and reports the touchdown', () => {
    const [result, ...others] = fss('fly').results;
    expect(others).toEqual([]);
    expect(result).toMatchObject({ outcome: 'landed', rolloutMaxOffsetM: expect.closeTo(0) });
    expect(Object.keys(result.touchdown)).toEqual(
      expect.arrayContaining(['sinkFpm', 'distanceM', 'offsetM', 'pitchDeg', 'bankDeg', 'iasKt']),
    );
    // 5 NM at 93 kt, and a rollout.
    expect(result.steps / 240).toBeGreaterThan(190);
    expect(result.steps / 240).toBeLessThan(230);
    expect(result.cpuS).toBeGreaterThan(0);
  });

  it('counts the seed up, and repeats a run from its seed alone', () => {
    const runs = fss('fly', ...GUSTY, '--seed', '5', '--runs', '3').results;
    const [alone] = fss('fly', ...GUSTY, '--seed', '7').results;
    expect(new Set(runs.map(({ touchdown }) => touchdown.distanceM)).size).toBe(3);
    expect(alone.touchdown).toEqual(runs[2].touchdown);
  });

  it('runs without a JIT', () => {
    const { stdout } = spawnSync('node', ['--jitless', FSS, 'fly', '--nm', '0.5'], {
      encoding: 'utf8',
    });
    expect(JSON.parse(stdout).outcome).toBe('landed');
  });

  it('stops after --seconds, no sooner than the clock with --realtime', () => {
    const startMs = performance.now();
    const [result] = fss('fly', '--seconds', '1.5', '--realtime').results;
    expect(performance.now() - startMs).toBeGreaterThan(1500);
    expect(result).toMatchObject({ outcome: 'flying', touchdown: null, steps: 360 });
  });

  it('traces level flight below the path, crabbed into the wind', () => {
    const rows = traceOf(
      '--below-deg',
      '1',
      '--wind-dir',
      '327',
      '--wind-kt',
      '10',
      '--seconds',
      '20',
    );
    expect(rows).toHaveLength(201);
    expect(rows[200].timeS).toBe(20);
    expect(rows[200].altFt).toBeCloseTo(rows[0].altFt, 0);
    expect(rows[200].headingDeg).toBeCloseTo(246, 0);
    expect(rows[200].glideslopeDots).toBeLessThan(-2);
  });

  it.each([
    ['--nm', 'far'],
    ['--nm', '500'],
    ['--wind-kt', '-1'],
    ['--runs', '1.5'],
    ['--conditions', 'snow'],
    ['--trace', 'no/such/folder/trace.csv'],
  ])('refuses %s %s in one line', (option, value) => {
    const { status, stdout, stderr } = fss('fly', option, value);
    expect([status, stdout]).toEqual([1, '']);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(value)]);
  });
});
