import { z } from 'zod';

export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

export interface PlanOffer {
  plan: Plan;
  /** As the store writes it, in the buyer's currency. */
  price: string;
  /** Zero when there is no free trial, or this buyer has had it. */
  trialDays: number;
}

export const grantSchema = z.object({
  plan: z.enum(PLANS),
  trialEnds: z.iso.datetime().optional(),
});

/** A plan that the store says the user holds. */
export type Grant = z.infer<typeof grantSchema>;

/** A pending purchase waits on a parent's approval or a cash payment, and grants nothing yet. */
export type PurchaseResult = Grant | 'pending' | 'cancelled';

/** Every call rejects when the store cannot be asked, so an empty list is the store's own word. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  /** What the user holds now. It never prompts. */
  owned(): Promise<Grant[]>;
  /** Like `owned`, but it may ask the user to sign in, so it is only for a tap on Restore. */
  restore(): Promise<Grant[] | 'cancelled'>;
  /** Calls back when a renewal, expiry, refund or approval may have changed what is owned. */
  onChange(listener: () => void): void;
  /** The store's own web pages. */
  pages?: { terms: string; subscriptions: string };
}

export const trialEndsAfter = (startMs: number, trialDays: number): string | undefined =>
  trialDays > 0 ? new Date(startMs + trialDays * 86_400_000).toISOString() : undefined;
