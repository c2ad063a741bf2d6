export function subscribeToTyping(listener: () => void): () => void {
  function handleKeyDown({key, ctrlKey, metaKey, target}: KeyboardEvent): void {
    const isInField =
      target instanceof Element && target.matches('input, textarea');
    if (/^\w$/.test(key) && !ctrlKey && !metaKey && !isInField) {
      listener();
    }
  }
  window.addEventListener('keydown', handleKeyDown, true);
  return () => window.removeEventListener('keydown', handleKeyDown, true);
}
