import { Screen } from '../../components/ui/Screen';

export function ScriptListScreen() {
  return <Screen title="ScriptList" />;
}
