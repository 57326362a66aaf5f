import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import type { NamedDesign } from '../../services/labs/designRecord';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Section } from '../ui/layout';
import { ListItem } from '../ui/ListItem';
import { Screen } from '../ui/Screen';
import { pageStyle } from '../ui/ScrollPage';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import type { DesignCollection } from './useDesignForm';

interface Props<Design> {
  title: string;
  /** One design, in lower case: "airfoil". */
  noun: string;
  collection: DesignCollection<Design>;
  detail(design: Design): string;
  /** New passes an id that nothing is saved under yet. */
  onOpen(id: string): void;
  /** What else a deletion affects, for the confirmation. */
  deleteWarning?(design: Design): string | undefined;
}

/** A lab's My Designs screen. */
export function DesignList<Design extends NamedDesign>(props: Props<Design>) {
  const { title, noun, collection, detail, onOpen, deleteWarning } = props;
  const dispatch = useAppDispatch();
  const designs = useAppSelector(collection.selectAll);
  const [doomed, setDoomed] = useState<Design>();
  const warning = doomed && deleteWarning?.(doomed);

  function remove(id: string) {
    dispatch(collection.removed(id));
    setDoomed(undefined);
  }

  const newButton = (
    <Button label="New" icon="plus" kind="primary" onPress={() => onOpen(nanoid())} />
  );
  return (
    <Screen title={title} inner fill actions={newButton}>
      <FlatList
        data={designs}
        extraData={detail}
        contentContainerStyle={[pageStyle, styles.list]}
        ListHeaderComponent={<Section title="My Designs" />}
        ListEmptyComponent={
          <Text tone="muted">Nothing saved yet. Tap New to design your first {noun}.</Text>
        }
        renderItem={({ item }) => (
          <ListItem title={item.name} detail={detail(item)} onPress={() => onOpen(item.id)}>
            <Button
              label={`Delete ${item.name}`}
              icon="trash-can-outline"
              iconOnly
              kind="bare"
              onPress={() => setDoomed(item)}
            />
          </ListItem>
        )}
      />
      {doomed && (
        <Dialog
          title={`Delete “${doomed.name}”?`}
          action={{ label: 'Delete', kind: 'danger', onPress: () => remove(doomed.id) }}
          onClose={() => setDoomed(undefined)}
        >
          {warning ? <Text>{warning}</Text> : null}
          <Text tone="muted">A deleted {noun} cannot be brought back.</Text>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.s } });
