import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { buyPro, restorePro } from '../../redux/entitlement';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import type { Plan, PlanOffer } from '../../services/billing/billing';
import { billing } from '../../services/platform/billing';
import { messageOf } from '../../utils/errors';

const NOTES = {
  bought: undefined,
  cancelled: undefined,
  pending: 'Your purchase is pending. Pro unlocks as soon as the store confirms it.',
  restored: 'Your purchase is restored.',
  nothingToRestore: 'The store has no Pro purchase for this account.',
};

interface Request {
  waiting?: boolean;
  note?: string;
  error?: string;
  retry?(): void;
}

/** The store's plans, and how the last request to it stands. */
export function usePaywall() {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const heldPlan = useAppSelector((state) => state.entitlement.plan);
  const [offers, setOffers] = useState<PlanOffer[]>([]);
  const [request, setRequest] = useState<Request>({});

  const send = useCallback(async function send(call: () => Promise<string | undefined>) {
    const waiting = { waiting: true };
    // A later request owns the status line.
    const settle = (outcome: Request) => setRequest((now) => (now === waiting ? outcome : now));
    setRequest(waiting);
    try {
      settle({ note: await call() });
    } catch (error) {
      settle({ error: messageOf(error), retry: () => void send(call) });
    }
  }, []);

  const loadPlans = useCallback(
    () => void send(async () => void setOffers(await billing.getPlans())),
    [send],
  );
  // Holding a plan uses up its trial, so the offers change with it.
  useEffect(() => {
    if (isFocused) loadPlans();
  }, [isFocused, loadPlans, heldPlan]);

  return {
    ...request,
    offers,
    retry: request.retry ?? (offers.length === 0 && !request.waiting ? loadPlans : undefined),
    buy: (plan: Plan) => send(async () => NOTES[await buyPro(store, billing, plan)]),
    restore: () => send(async () => NOTES[await restorePro(store, billing)]),
  };
}
