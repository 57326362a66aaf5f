import { useNavigation } from '@react-navigation/native';
import { DesignList } from '../../../components/labs/DesignList';
import { resultText } from '../../../components/labs/labUnits';
import { engines } from '../../../redux/engines';
import { useUnits } from '../../../redux/hooks';
import type { Engine } from '../../../services/labs/engine/engineDesign';
import { ENGINE_NAMES } from './engineNames';

export function EngineListScreen() {
  const navigation = useNavigation();
  const units = useUnits();
  function detail({ type, params, map }: Engine) {
    const rating =
      'powerW' in params
        ? resultText(params.powerW, units.power)
        : resultText(params.thrustN, units.force);
    return `${ENGINE_NAMES[type]}, ${map.length > 0 ? rating : 'cannot run'}`;
  }
  return (
    <DesignList
      title="Engines"
      noun="engine"
      collection={engines}
      detail={detail}
      onOpen={(id) => navigation.navigate('Engine', { id })}
    />
  );
}
