import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';
import { colors, fonts } from './theme';

const variants = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 20 },
  placard: { fontFamily: fonts.bold, fontSize: 13, letterSpacing: 1.2, textTransform: 'uppercase' },
  label: { fontFamily: fonts.bold, fontSize: 15 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 14 },
  mono: { fontFamily: fonts.mono, fontSize: 14 },
});

export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'good' | 'bad';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props) {
  return <PlainText {...props} style={[variants[variant], { color: colors[tone] }, style]} />;
}
