import { EngineListScreen } from '../screens/labs/engine/EngineListScreen';
import { EngineScreen } from '../screens/labs/engine/EngineScreen';
import { JetListScreen } from '../screens/labs/jet/JetListScreen';
import { JetScreen } from '../screens/labs/jet/JetScreen';
import { PropellerListScreen } from '../screens/labs/propeller/PropellerListScreen';
import { PropellerScreen } from '../screens/labs/propeller/PropellerScreen';

export const propulsionRoutes = {
  EngineList: { screen: EngineListScreen, linking: 'labs/engine' },
  Engine: { screen: EngineScreen, linking: 'labs/engine/:id' },
  JetList: { screen: JetListScreen, linking: 'labs/jet' },
  Jet: { screen: JetScreen, linking: 'labs/jet/:id' },
  PropellerList: { screen: PropellerListScreen, linking: 'labs/propeller' },
  Propeller: { screen: PropellerScreen, linking: 'labs/propeller/:id' },
};
