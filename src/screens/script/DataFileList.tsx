import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ErrorText, Section } from '../../components/ui/layout';
import { ListItem } from '../../components/ui/ListItem';
import { useAppStore } from '../../redux/hooks';
import { openScriptFiles } from '../../redux/scriptWorld';
import { dataFolder } from '../../services/platform/scriptFolders';
import type { DataFiles } from '../../services/scripting/files/dataFiles';
import { messageOf } from '../../utils/errors';
import { DeleteDialog } from './DeleteDialog';

/** The files that scripts have written, so that a full quota can be cleared. */
export function DataFileList() {
  const store = useAppStore();
  const [sizes, setSizes] = useState<ReturnType<DataFiles['sizes']>>([]);
  const [error, setError] = useState<string>();
  const [deleting, setDeleting] = useState<string>();

  const refresh = useCallback(
    async (deleted?: string) => {
      try {
        const files = await openScriptFiles(store);
        if (deleted !== undefined)
          await files.forget(deleted).then(() => dataFolder.remove(deleted));
        setSizes(files.sizes());
        setError(undefined);
      } catch (failure) {
        setError(`The Scripts folder could not be used: ${messageOf(failure)}`);
      }
    },
    [store],
  );
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  if (sizes.length === 0) return <ErrorText message={error} />;
  return (
    <Section title="Files that scripts wrote">
      <ErrorText message={error} />
      {sizes.map(({ name, sizeBytes }) => (
        <ListItem
          key={name}
          title={name}
          detail={`${Math.ceil(sizeBytes / 1000)} kB · Tap to delete`}
          icon="file-outline"
          onPress={() => setDeleting(name)}
        />
      ))}
      {deleting !== undefined && (
        <DeleteDialog
          name={deleting}
          onDelete={() => refresh(deleting)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Section>
  );
}
