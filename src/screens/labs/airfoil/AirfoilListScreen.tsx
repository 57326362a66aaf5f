import { useNavigation } from '@react-navigation/native';
import { DesignList } from '../../../components/labs/DesignList';
import { airfoils } from '../../../redux/airfoils';
import { useAppSelector } from '../../../redux/hooks';
import { wings } from '../../../redux/wings';
import type { Airfoil } from '../../../services/labs/airfoil/airfoil';
import { describeAirfoil } from './airfoilWords';

export function AirfoilListScreen() {
  const navigation = useNavigation();
  const savedWings = useAppSelector(wings.selectAll);

  function deleteWarning({ id }: Airfoil) {
    const users = savedWings.filter(({ airfoilId }) => airfoilId === id);
    if (users.length === 0) return undefined;
    const names = users.map(({ name }) => `“${name}”`).join(', ');
    return users.length === 1
      ? `The wing ${names} uses it, and will be invalid until you give it another airfoil.`
      : `The wings ${names} use it, and will be invalid until you give them another airfoil.`;
  }

  return (
    <DesignList
      title="Airfoils"
      noun="airfoil"
      collection={airfoils}
      detail={describeAirfoil}
      deleteWarning={deleteWarning}
      onOpen={(id) => navigation.navigate('Airfoil', { id })}
    />
  );
}
