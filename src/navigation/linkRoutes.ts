import { proOnly } from '../screens/pro/gate';
import { UdpHostScreen } from '../screens/udp/UdpHostScreen';

export const linkRoutes = {
  UdpHost: { screen: proOnly(UdpHostScreen), linking: 'settings/udp' },
};
