import { useNavigation } from '@react-navigation/native';
import { Section } from '../../components/ui/layout';
import { ListItem } from '../../components/ui/ListItem';
import { useAppSelector } from '../../redux/hooks';

/** The locked routes are themselves the paywall until Pro is bought. */
export function ProSection() {
  const navigation = useNavigation();
  const { proActive, plan } = useAppSelector((state) => state.entitlement);
  return (
    <Section title="Pro">
      <ListItem
        title="Controllers"
        detail="Bluetooth and USB game controllers"
        icon={proActive ? 'controller' : 'lock-outline'}
        onPress={() => navigation.navigate('Controllers')}
      />
      <ListItem
        title="UDP host"
        detail="An outside program, in JSON or X-Plane format"
        icon={proActive ? 'lan-connect' : 'lock-outline'}
        onPress={() => navigation.navigate('UdpHost')}
      />
      <ListItem
        title="Pro"
        detail={proActive ? `Active: ${plan} plan` : 'See the plans, or restore a purchase'}
        icon={proActive ? 'star' : 'star-outline'}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Section>
  );
}
