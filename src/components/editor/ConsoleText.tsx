import { formatLine, type ConsoleLine } from '../../services/scripting/console';
import { Text } from '../ui/Text';

const TONES = { print: 'text', warning: 'accent', error: 'bad' } as const;
const style = { fontSize: 12 };

export function ConsoleText({ line, rows }: { line: ConsoleLine; rows?: number }) {
  return (
    <Text
      variant="mono"
      tone={TONES[line.kind]}
      numberOfLines={rows}
      selectable={!rows}
      style={style}
    >
      {formatLine(line)}
    </Text>
  );
}
