import { useState, type PropsWithChildren } from 'react';
import { MAX_NAME_LENGTH, type NamedDesign } from '../../services/labs/designRecord';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Disclaimer } from './Disclaimer';
import type { DesignForm } from './useDesignForm';
import { useLeaveQuestion } from './useLeaveQuestion';

interface Props<Design> {
  title: string;
  form: DesignForm<Design>;
  /** Adds what is saved beside the inputs, such as results. */
  complete?(design: Design): Design;
}

/** A design's screen: its name, Save, the disclaimer, and a question before edits are lost. */
export function DesignFrame<Design extends NamedDesign>(props: PropsWithChildren<Props<Design>>) {
  const { title, form, complete = (design) => design, children } = props;
  const { valid, upToDate } = form;
  const [refused, setRefused] = useState(false);
  const question = useLeaveQuestion(form.dirty);
  const save = () => (valid ? form.save(complete(valid)) : setRefused(true));
  const leaveAfter = (settle: () => void) => () => {
    settle();
    question.leave();
  };

  const saveButton = (
    <Button
      label="Save"
      text={upToDate ? 'Saved' : 'Save'}
      icon={upToDate ? 'check' : undefined}
      kind={upToDate ? 'bare' : 'plain'}
      onPress={save}
    />
  );
  return (
    <Screen title={title} inner actions={saveButton}>
      <TextField
        label="Name"
        value={form.draft.name}
        error={form.error('name')}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(name) => form.change({ name } as Partial<Design>)}
      />
      {children}
      <Disclaimer />
      {refused && (
        <Dialog title="Not saved" onClose={() => setRefused(false)}>
          <Text>Correct the fields marked in red, then save again.</Text>
        </Dialog>
      )}
      {question.asking && (
        <Dialog
          title="Save your changes?"
          action={{ label: 'Save and leave', disabled: !valid, onPress: leaveAfter(save) }}
          onClose={question.stay}
        >
          {!valid && <Text>To save, cancel and correct the fields marked in red.</Text>}
          <Button label="Discard changes" kind="danger" onPress={leaveAfter(form.reset)} />
        </Dialog>
      )}
    </Screen>
  );
}
