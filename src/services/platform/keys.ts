import KeyEvent, { type KeyEventProps } from 'react-native-keyevent';

/**
 * Calls `onPress` for a letter of a hardware keyboard, until the returned function is called.
 * The library keeps one listener, and on iOS reports only releases.
 */
export function listenForLetter(letter: string, onPress: () => void): () => void {
  KeyEvent.onKeyUpListener(({ pressedKey }: KeyEventProps) => {
    if (pressedKey.toLowerCase() === letter) onPress();
  });
  return () => KeyEvent.removeKeyUpListener();
}
