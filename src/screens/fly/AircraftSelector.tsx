import { Dialog } from '../../components/ui/Dialog';

export function AircraftSelector({ onClose }: { onClose(): void }) {
  return <Dialog title="Aircraft" onClose={onClose} />;
}
