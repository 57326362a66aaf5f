import { Dialog } from '../../components/ui/Dialog';
import { Text } from '../../components/ui/Text';

interface Props {
  name: string;
  onDelete(): void;
  onClose(): void;
}

export function DeleteDialog({ name, onDelete, onClose }: Props) {
  function confirm() {
    onDelete();
    onClose();
  }
  return (
    <Dialog
      title={`Delete “${name}”?`}
      action={{ label: 'Delete', kind: 'danger', onPress: confirm }}
      onClose={onClose}
    >
      <Text tone="muted">It cannot be brought back.</Text>
    </Dialog>
  );
}
