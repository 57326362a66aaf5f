import { Platform } from 'react-native';
import {
  PLANS,
  trialEndsAfter,
  type Billing,
  type Grant,
  type Plan,
  type PurchaseResult,
} from '../billing/billing';
import NativeBilling, { type StorePurchase } from './NativeBilling';

/** The same in App Store Connect and the Play Console. */
const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'pro_monthly',
  yearly: 'pro_yearly',
  lifetime: 'pro_lifetime',
};
const SUBSCRIPTION_IDS = [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly];
const DAYS_IN: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

const daysOf = (isoPeriod: string) =>
  [...isoPeriod.matchAll(/(\d+)([DWMY])/g)].reduce(
    (days, [, count, unit]) => days + Number(count) * DAYS_IN[unit],
    0,
  );

const codeOf = (error: unknown) => (error as { code?: string }).code;

function explain(error: unknown): never {
  const offline = codeOf(error) === 'offline';
  const message = offline ? 'The store could not be reached.' : 'The store refused the request.';
  throw new Error(message, { cause: error });
}

/** For each plan on sale, the offer with the longest free trial. */
async function bestOffers() {
  const offers = await NativeBilling.getOffers(SUBSCRIPTION_IDS, [PRODUCT_IDS.lifetime]).catch(
    explain,
  );
  if (offers.length === 0) throw new Error('The store has no plans on sale.');
  return PLANS.flatMap((plan) =>
    offers
      .filter(({ productId }) => productId === PRODUCT_IDS[plan])
      .map((offer) => ({ ...offer, plan, trialDays: daysOf(offer.trialPeriod) }))
      .sort((a, b) => b.trialDays - a.trialDays)
      .slice(0, 1),
  );
}

async function paidPurchases(): Promise<StorePurchase[]> {
  const purchases = await NativeBilling.getPurchases().catch(explain);
  const paid = purchases.filter(({ state }) => state === 'purchased');
  // Google refunds a purchase left unacknowledged for three days, so every query tries again.
  await Promise.allSettled(
    paid.filter(({ finished }) => !finished).map(({ token }) => NativeBilling.finish(token)),
  );
  return paid;
}

async function owned(): Promise<Grant[]> {
  let paid = await paidPurchases();
  if (paid.length === 0) {
    // Offline, both stores answer from a cache that may have missed a renewal.
    await bestOffers();
    paid = await paidPurchases();
  }
  return paid.flatMap(({ productId, trialEndsMs }) =>
    PLANS.filter((plan) => PRODUCT_IDS[plan] === productId).map((plan) => ({
      plan,
      trialEnds: trialEndsMs ? new Date(trialEndsMs).toISOString() : undefined,
    })),
  );
}

async function purchase(plan: Plan): Promise<PurchaseResult> {
  const offer = (await bestOffers()).find((offered) => offered.plan === plan);
  if (!offer) throw new Error('The store no longer sells this plan.');
  const otherIds =
    plan === 'lifetime' ? [] : SUBSCRIPTION_IDS.filter((id) => id !== offer.productId);
  const replaced = (await paidPurchases()).find(({ productId }) => otherIds.includes(productId));
  let { trialDays } = offer;
  try {
    const paid = await NativeBilling.buy(offer.productId, offer.offerToken, replaced?.token ?? '');
    if (!paid) return 'pending';
  } catch (error) {
    if (codeOf(error) === 'cancelled') return 'cancelled';
    if (codeOf(error) !== 'owned') explain(error);
    trialDays = 0;
  }
  const grant = (await owned().catch(() => [])).find((held) => held.plan === plan);
  // Paid, but not listed yet: it arrives through `onChange` or the next query.
  if (!grant) return 'pending';
  return { plan, trialEnds: grant.trialEnds ?? trialEndsAfter(Date.now(), trialDays) };
}

/** The App Store or Google Play. */
export const storeBilling: Billing = {
  getPlans: async () =>
    (await bestOffers()).map(({ plan, price, trialDays }) => ({ plan, price, trialDays })),
  purchase,
  owned,
  restore: () =>
    NativeBilling.sync().then(owned, (error) =>
      codeOf(error) === 'cancelled' ? 'cancelled' : explain(error),
    ),
  onChange(listener) {
    NativeBilling.onPurchasesChanged(listener);
    NativeBilling.watch();
  },
  pages: Platform.select({
    ios: {
      terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
      subscriptions: 'https://apps.apple.com/account/subscriptions',
    },
    android: {
      terms: 'https://play.google.com/about/play-terms/',
      subscriptions: 'https://play.google.com/store/account/subscriptions',
    },
  }),
};
