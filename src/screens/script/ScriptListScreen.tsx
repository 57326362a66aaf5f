import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { Section } from '../../components/ui/layout';
import { ListItem } from '../../components/ui/ListItem';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { scriptCreated, scriptDeleted, scripts } from '../../redux/scripts';
import { EXAMPLES, type Example } from '../../services/scripting/examples';
import type { Script } from '../../services/scripting/script';
import { DataFileList } from './DataFileList';
import { DeleteDialog } from './DeleteDialog';
import { RenameDialog } from './RenameDialog';

const rowButton = (label: string, icon: IconName, onPress: () => void) => (
  <Button label={label} icon={icon} iconOnly kind="bare" onPress={onPress} />
);

const detailOf = ({ lastCheckOk, updatedAt }: Script) =>
  lastCheckOk ? `Edited ${new Date(updatedAt).toLocaleDateString()}` : 'Has a syntax error';

export function ScriptListScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const own = useAppSelector(scripts.selectAll);
  const [renaming, setRenaming] = useState<Script>();
  const [deleting, setDeleting] = useState<Script>();

  const open = (id: string) => navigation.navigate('ScriptEditor', { id });
  const create = (original?: Script | Example) => open(dispatch(scriptCreated(original)));
  const duplicateButton = (script: Script | Example) =>
    rowButton(`Duplicate ${script.name}`, 'content-copy', () => create(script));

  return (
    <Screen
      title="Script"
      actions={<Button label="New" icon="plus" kind="primary" onPress={create} />}
    >
      <Section title="My Scripts">
        {own.length === 0 && (
          <Text tone="muted">No scripts yet. Tap New, or duplicate an example.</Text>
        )}
        {own.map((script) => (
          <ListItem
            key={script.id}
            title={script.name}
            detail={detailOf(script)}
            onPress={() => open(script.id)}
          >
            {duplicateButton(script)}
            {rowButton(`Rename ${script.name}`, 'pencil-outline', () => setRenaming(script))}
            {rowButton(`Delete ${script.name}`, 'trash-can-outline', () => setDeleting(script))}
          </ListItem>
        ))}
      </Section>
      <Section title="Examples">
        {EXAMPLES.map((example) => (
          <ListItem
            key={example.id}
            title={example.name}
            detail={`Read-only · ${example.summary}`}
            onPress={() => open(example.id)}
          >
            {duplicateButton(example)}
          </ListItem>
        ))}
      </Section>
      <DataFileList />
      {renaming && <RenameDialog script={renaming} onClose={() => setRenaming(undefined)} />}
      {deleting && (
        <DeleteDialog
          name={deleting.name}
          onDelete={() => dispatch(scriptDeleted(deleting.id))}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Screen>
  );
}
