import { afterEach, describe, expect, test, vi } from 'vitest';
import { buyPro, restorePro, verifyPro } from '../../../src/redux/entitlement';
import { persist } from '../../../src/redux/persistence';
import { createStore, storedSlices } from '../../../src/redux/store';
import { TestStore } from '../../../src/services/billing/testStore';

const DAY_MS = 86_400_000;

function memoryStorage() {
  const items = new Map();
  return {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

async function launch(billing = new TestStore(memoryStorage()), device = memoryStorage()) {
  const store = createStore();
  const flush = await persist(store, storedSlices, device);
  return { store, billing, device, flush, held: () => store.getState().entitlement };
}

async function subscriber(plan = 'monthly') {
  const app = await launch();
  await buyPro(app.store, app.billing, plan);
  await app.flush();
  return app;
}

afterEach(() => vi.useRealTimers());

describe('buying', () => {
  test.each(['monthly', 'yearly', 'lifetime'])('%s unlocks Pro and is cached', async (plan) => {
    const { billing, device } = await subscriber(plan);
    const { held } = await launch(billing, device);
    expect(held()).toMatchObject({ proActive: true, plan, lastVerified: expect.any(String) });
  });

  test('only yearly has a trial, of 7 days and only once', async () => {
    vi.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
    const { store, billing, held } = await launch();
    const trials = async () => (await billing.getPlans()).map(({ trialDays }) => trialDays);
    expect(await trials()).toEqual([0, 7, 0]);
    await buyPro(store, billing, 'yearly');
    expect(held().trialEnds).toBe('2027-03-08T12:00:00.000Z');
    await billing.expire();
    expect(await trials()).toEqual([0, 0, 0]);
  });

  test('cancelling or an unreachable store changes nothing', async () => {
    const { store, billing, held } = await subscriber();
    const before = held();
    billing.outcome = 'cancel';
    expect(await buyPro(store, billing, 'lifetime')).toBe('cancelled');
    billing.outcome = 'fail';
    await expect(buyPro(store, billing, 'lifetime')).rejects.toThrow('could not be reached');
    await expect(restorePro(store, billing)).rejects.toThrow('could not be reached');
    expect(held()).toBe(before);
  });

  test('a pending purchase grants nothing until the store approves it', async () => {
    const { store, billing, held } = await launch();
    billing.onChange(() => verifyPro(store, billing));
    billing.outcome = 'pending';
    expect(await buyPro(store, billing, 'monthly')).toBe('pending');
    await verifyPro(store, billing);
    expect(held().proActive).toBe(false);
    await billing.approvePending();
    await vi.waitFor(() => expect(held().plan).toBe('monthly'));
  });

  test('lifetime outranks the subscription beside it', async () => {
    const { store, billing, held } = await subscriber('yearly');
    await buyPro(store, billing, 'lifetime');
    await verifyPro(store, billing);
    expect(held()).toMatchObject({ plan: 'lifetime', trialEnds: undefined });
  });
});

describe('the cache', () => {
  test('stands offline, long after the trial has ended', async () => {
    const { billing, device } = await subscriber('yearly');
    vi.useFakeTimers({ now: Date.now() + 400 * DAY_MS });
    billing.outcome = 'fail';
    const { store, held } = await launch(billing, device);
    await verifyPro(store, billing);
    expect(held().proActive).toBe(true);
  });

  test('stands while the store is slow, and reverts when it confirms the lapse', async () => {
    const { store, held } = await subscriber();
    let answer;
    const verified = verifyPro(store, {
      owned: () => new Promise((resolve) => (answer = resolve)),
    });
    await Promise.resolve();
    expect(held().proActive).toBe(true);
    answer([]);
    await verified;
    expect(held()).toMatchObject({ proActive: false, plan: 'none' });
  });

  test('a slow answer from before a purchase does not undo it', async () => {
    const { store, billing, held } = await launch();
    let answer;
    const verified = verifyPro(store, {
      owned: () => new Promise((resolve) => (answer = resolve)),
    });
    await buyPro(store, billing, 'monthly');
    answer([]);
    await verified;
    expect(held().proActive).toBe(true);
  });

  test('keeps the trial date that Google Play does not report', async () => {
    const { store, held } = await subscriber('yearly');
    const { trialEnds } = held();
    await verifyPro(store, { owned: async () => [{ plan: 'yearly' }] });
    expect(held().trialEnds).toBe(trialEnds);
  });
});

test('Restore brings a purchase to a fresh install, and says when there is none', async () => {
  const { billing } = await subscriber('lifetime');
  const { store, held } = await launch(billing);
  expect(await restorePro(store, billing)).toBe('restored');
  expect(held().plan).toBe('lifetime');
  await billing.expire();
  expect(await restorePro(store, billing)).toBe('nothingToRestore');
  expect(held().proActive).toBe(false);
});
