import { useNavigation } from '@react-navigation/native';
import { DesignList } from '../../../components/labs/DesignList';
import { resultText } from '../../../components/labs/labUnits';
import { useUnits } from '../../../redux/hooks';
import { jets } from '../../../redux/jets';
import type { JetCycle } from '../../../services/labs/jet/jetDesign';

export function JetListScreen() {
  const navigation = useNavigation();
  const units = useUnits();
  const detail = ({ stages, afterburner, results }: JetCycle) =>
    `${stages.fan ? 'Turbofan' : 'Turbojet'}${afterburner ? ' with afterburner' : ''}, ` +
    (results ? resultText(results.thrustN, units.force) : 'cannot run');
  return (
    <DesignList
      title="Jets"
      noun="jet"
      collection={jets}
      detail={detail}
      onOpen={(id) => navigation.navigate('Jet', { id })}
    />
  );
}
