import { PaywallScreen } from '../screens/pro/PaywallScreen';

export const proRoutes = {
  Paywall: { screen: PaywallScreen, linking: 'pro' },
};
