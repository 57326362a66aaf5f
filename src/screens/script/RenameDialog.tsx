import { useState } from 'react';
import { Dialog } from '../../components/ui/Dialog';
import { TextField } from '../../components/ui/TextField';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { scriptChanged, scripts } from '../../redux/scripts';
import { nameFault, type Script } from '../../services/scripting/script';

export function RenameDialog({ script, onClose }: { script: Script; onClose(): void }) {
  const dispatch = useAppDispatch();
  const others = useAppSelector(scripts.selectAll).filter(({ id }) => id !== script.id);
  const [typed, setTyped] = useState(script.name);
  const name = typed.trim();
  const fault = nameFault(name, others);

  function rename() {
    if (fault) return;
    dispatch(scriptChanged(script.id, { name }));
    onClose();
  }

  return (
    <Dialog
      title="Rename script"
      action={{ label: 'Rename', disabled: fault !== undefined, onPress: rename }}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={typed}
        error={fault}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={rename}
      />
    </Dialog>
  );
}
