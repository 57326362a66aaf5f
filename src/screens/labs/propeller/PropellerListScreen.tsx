import { useNavigation } from '@react-navigation/native';
import { DesignList } from '../../../components/labs/DesignList';
import { resultText } from '../../../components/labs/labUnits';
import { useUnits } from '../../../redux/hooks';
import { propellers } from '../../../redux/propellers';

export function PropellerListScreen() {
  const navigation = useNavigation();
  const units = useUnits();
  return (
    <DesignList
      title="Propellers"
      noun="propeller"
      collection={propellers}
      detail={({ blades, diameterM, rpm }) =>
        `${blades}-blade, ${resultText(diameterM, units.length)}, ${rpm} rpm`
      }
      onOpen={(id) => navigation.navigate('Propeller', { id })}
    />
  );
}
