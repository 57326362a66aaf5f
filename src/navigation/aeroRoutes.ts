import { AirfoilListScreen } from '../screens/labs/airfoil/AirfoilListScreen';
import { AirfoilScreen } from '../screens/labs/airfoil/AirfoilScreen';
import { WingListScreen } from '../screens/labs/wing/WingListScreen';
import { WingScreen } from '../screens/labs/wing/WingScreen';

export const aeroRoutes = {
  AirfoilList: { screen: AirfoilListScreen, linking: 'labs/airfoil' },
  Airfoil: { screen: AirfoilScreen, linking: 'labs/airfoil/:id' },
  WingList: { screen: WingListScreen, linking: 'labs/wing' },
  Wing: { screen: WingScreen, linking: 'labs/wing/:id' },
};
