import { Text } from '../ui/Text';

export function Disclaimer() {
  return (
    <Text variant="caption" tone="muted">
      Results are engineering estimates, not certified data.
    </Text>
  );
}
