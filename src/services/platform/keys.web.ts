export function listenForLetter(letter: string, onPress: () => void): () => void {
  const listener = (event: KeyboardEvent) => {
    const typing = event.target instanceof Element && event.target.matches('input, textarea');
    const shortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (event.key.toLowerCase() === letter && !event.repeat && !typing && !shortcut) onPress();
  };
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
}
