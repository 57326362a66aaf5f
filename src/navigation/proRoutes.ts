import { ControllersScreen } from '../screens/pro/ControllersScreen';
import { proOnly } from '../screens/pro/gate';
import { PaywallScreen } from '../screens/pro/PaywallScreen';

export const proRoutes = {
  Paywall: { screen: PaywallScreen, linking: 'pro' },
  Controllers: { screen: proOnly(ControllersScreen), linking: 'settings/controllers' },
};
