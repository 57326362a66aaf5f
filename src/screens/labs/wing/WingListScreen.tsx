import { useNavigation } from '@react-navigation/native';
import { DesignList } from '../../../components/labs/DesignList';
import { resultText } from '../../../components/labs/labUnits';
import { useAppSelector, useUnits } from '../../../redux/hooks';
import { wings } from '../../../redux/wings';
import type { Wing } from '../../../services/labs/wing/wing';

export function WingListScreen() {
  const navigation = useNavigation();
  const units = useUnits();
  const airfoilsById = useAppSelector((state) => state.airfoils.entities);

  function detail({ airfoilId, spanM, results }: Wing) {
    const airfoil = airfoilsById[airfoilId];
    if (!airfoil) return 'Invalid: its airfoil was deleted. Open it and choose another.';
    const lift = results ? `CLmax ${results.clMax.toFixed(2)}` : 'needs analysing';
    return `${resultText(spanM, units.length)} span, ${airfoil.name}, ${lift}`;
  }

  return (
    <DesignList
      title="Wings"
      noun="wing"
      collection={wings}
      detail={detail}
      onOpen={(id) => navigation.navigate('Wing', { id })}
    />
  );
}
