import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { Figure } from './layout';
import { colors, TOUCH_PT } from './theme';

interface Props {
  label: string;
  /** The value in words, with its unit. */
  text: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Slider({ label, text, value, min, max, step = 1, onChange }: Props) {
  return (
    <View>
      <Figure label={label} value={text} />
      <NativeSlider
        aria-label={label}
        aria-valuetext={text}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={onChange}
        // A tap on the track reports only here in a browser.
        onSlidingComplete={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_PT } });
