import { Screen } from '../../components/ui/Screen';

export function LabsScreen() {
  return <Screen title="Labs" />;
}
