import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CodeEditor, type CodeEditorHandle } from '../../components/editor/CodeEditor';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { ErrorText } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { colors, space } from '../../components/ui/theme';
import { aircraftChosen } from '../../redux/aircraftChoice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { scriptChoice, scriptCreated, selectScript } from '../../redux/scripts';
import { formatLine } from '../../services/scripting/console';
import type { Example } from '../../services/scripting/examples';
import type { Script } from '../../services/scripting/script';
import { ConsolePane } from './ConsolePane';
import { useKeyboardShown } from './useKeyboardShown';
import { useScriptDraft } from './useScriptDraft';

export function ScriptEditorScreen({ route }: StaticScreenProps<{ id: string }>) {
  const script = useAppSelector((state) => selectScript(state, route.params.id));
  if (script) return <Editor key={script.id} script={script} />;
  return (
    <Screen title="Script" inner>
      <Text tone="muted">This script is no longer on the device.</Text>
    </Screen>
  );
}

function Editor({ script }: { script: Script | Example }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const typing = useKeyboardShown();
  const editor = useRef<CodeEditorHandle>(null);
  const { source, problem, edit, check } = useScriptDraft(script.id, script.source);
  const [checkedSource, setCheckedSource] = useState<string>();
  const [offeringCopy, setOfferingCopy] = useState(false);

  async function checkAndShow() {
    const found = await check();
    setCheckedSource(source);
    if (found?.line) editor.current?.showLine(found.line);
    return !found;
  }

  async function run() {
    if (!(await checkAndShow())) return;
    Keyboard.dismiss();
    dispatch(aircraftChosen(scriptChoice(script.id)));
    navigation.navigate('Fly');
  }

  const openCopy = () => navigation.setParams({ id: dispatch(scriptCreated(script)) } as never);

  const actions = (
    <>
      {typing && (
        <Button
          label="Hide keyboard"
          icon="keyboard-close"
          iconOnly
          kind="bare"
          onPress={Keyboard.dismiss}
        />
      )}
      <Button label="Check" onPress={checkAndShow} />
      <Button label="Run" kind="primary" disabled={problem !== undefined} onPress={run} />
    </>
  );
  const wide = width > height;
  return (
    <Screen title={script.name} inner fill actions={actions}>
      <View style={[styles.grow, wide && styles.row]}>
        <View style={styles.grow}>
          {script.isExample && (
            <View style={styles.bar}>
              <Text variant="caption" tone="muted" style={styles.grow}>
                Read-only example
              </Text>
              <Button label="Duplicate" icon="content-copy" kind="bare" onPress={openCopy} />
            </View>
          )}
          <CodeEditor
            ref={editor}
            source={source}
            faultyLine={problem?.line}
            onChange={script.isExample ? () => setOfferingCopy(true) : edit}
          />
          {(problem || checkedSource === source) && (
            <View style={styles.verdict}>
              {problem ? (
                <ErrorText message={formatLine(problem).slice(0, 200)} />
              ) : (
                <Text variant="caption" tone="good" role="status">
                  No syntax errors.
                </Text>
              )}
            </View>
          )}
        </View>
        {!typing && (
          <View style={[styles.console, wide ? styles.beside : styles.below]}>
            <View style={styles.heading}>
              <Text variant="placard" tone="muted" role="heading" style={styles.grow}>
                Console
              </Text>
              <Button
                label="Permissions"
                icon="lan"
                onPress={() => navigation.navigate('PortPermissions')}
              />
            </View>
            <ConsolePane scriptId={script.id} />
          </View>
        )}
      </View>
      {offeringCopy && (
        <Dialog
          title="Examples are read-only"
          action={{ label: 'Duplicate', onPress: openCopy }}
          onClose={() => setOfferingCopy(false)}
        >
          <Text>Duplicate “{script.name}” into My Scripts, and edit the copy.</Text>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  verdict: {
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    backgroundColor: colors.raised,
  },
  console: { gap: space.xs, padding: space.s, paddingLeft: space.m, backgroundColor: colors.panel },
  below: { height: '27%' },
  beside: { width: '32%' },
  heading: { flexDirection: 'row', alignItems: 'center' },
});
