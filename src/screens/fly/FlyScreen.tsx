import { Screen } from '../../components/ui/Screen';

export function FlyScreen() {
  return <Screen title="Fly" />;
}
