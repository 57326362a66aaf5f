import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { CodeEditor } from '../../src/components/editor/CodeEditor';

const SOURCE = Array.from({ length: 2000 }, (_, i) => `local x = ${i}`).join('\n');

test('the editor corrects nothing, and colours only the lines near the screen', async () => {
  await render(<CodeEditor source={SOURCE} onChange={() => {}} />);
  expect(screen.getByLabelText('Script source').props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
    keyboardType: 'ascii-capable',
  });
  const keywords = screen.getAllByText('local', { includeHiddenElements: true });
  expect(keywords.length).toBeLessThan(150);
});

test('when the keyboard takes the room, the caret is scrolled above it', async () => {
  await render(<CodeEditor source={SOURCE} onChange={() => {}} />);
  const resize = (height) =>
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height } } });
  const verticalScrolls = () =>
    ScrollView.prototype.scrollTo.mock.calls.flatMap(([{ y }]) => y ?? []);
  const caret = SOURCE.indexOf('local x = 10\n');

  await resize(700);
  await fireEvent(screen.getByLabelText('Script source'), 'selectionChange', {
    nativeEvent: { selection: { start: caret, end: caret } },
  });
  expect(verticalScrolls()).toEqual([]);

  await resize(150);
  const { lineHeight } = screen.getByLabelText('Script source').props.style.at(-1);
  const [topPt] = verticalScrolls();
  expect(topPt).toBeLessThan(10 * lineHeight);
  expect(topPt + 150).toBeGreaterThan(11 * lineHeight);
});
