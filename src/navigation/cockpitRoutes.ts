import { AboutScreen } from '../screens/settings/AboutScreen';

export const cockpitRoutes = { About: { screen: AboutScreen, linking: 'settings/about' } };
