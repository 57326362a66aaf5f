import { z } from 'zod';
import { PLANS, type Billing, type Grant, type Plan } from '../services/billing/billing';
import type { AppStore, RootState } from './store';
import { createStoredValue } from './stored';

const schema = z.object({
  proActive: z.boolean(),
  plan: z.enum([...PLANS, 'none']),
  /** For display only. No date ever ends Pro: only the store does. */
  trialEnds: z.iso.datetime().optional(),
  lastVerified: z.iso.datetime().optional(),
});

/** The store's last word, which stands while the store is slow or out of reach. */
export const entitlement = createStoredValue(
  { name: 'entitlement', label: 'Pro purchase', schema },
  { proActive: false, plan: 'none' },
);

export const selectIsPro = (state: RootState): boolean => state.entitlement.proActive;

const longest = (grants: Grant[]) =>
  [...grants].sort((a, b) => PLANS.indexOf(a.plan) - PLANS.indexOf(b.plan)).at(-1);

/** Counts the answers recorded in each store, so that a slow, older answer can be told apart. */
const answerCounts = new WeakMap<AppStore, { asked: number; recorded: number }>();

/** Takes a place in line, and returns the function that records the store's answer. */
function ask(store: AppStore): (grants: Grant[]) => void {
  const counts = answerCounts.get(store) ?? { asked: 0, recorded: 0 };
  answerCounts.set(store, counts);
  const place = ++counts.asked;
  return (grants) => {
    if (place < counts.recorded) return;
    counts.recorded = place;
    const grant = longest(grants);
    const cached = store.getState().entitlement;
    store.dispatch(
      entitlement.changed({
        proActive: grant !== undefined,
        plan: grant?.plan ?? 'none',
        // Google Play does not report a trial, so the estimate made at purchase is kept.
        trialEnds: grant?.trialEnds ?? (grant?.plan === cached.plan ? cached.trialEnds : undefined),
        lastVerified: new Date().toISOString(),
      }),
    );
  };
}

/** Asks the store quietly. Without an answer, the cache stands. */
export async function verifyPro(store: AppStore, billing: Billing): Promise<void> {
  await billing.owned().then(ask(store), () => undefined);
}

export async function buyPro(store: AppStore, billing: Billing, plan: Plan) {
  const result = await billing.purchase(plan);
  if (typeof result === 'string') return result;
  ask(store)([result]);
  return 'bought';
}

export async function restorePro(store: AppStore, billing: Billing) {
  const grants = await billing.restore();
  if (grants === 'cancelled') return grants;
  if (grants.length === 0) {
    await verifyPro(store, billing);
    return 'nothingToRestore';
  }
  ask(store)(grants);
  return 'restored';
}
