/** A USB scanner types faster than this; a longer pause starts a new code. */
const MAX_KEY_INTERVAL_MS = 1000;
const MIN_CODE_LENGTH = 8;

let listeners: ((text: string) => void)[] = [];
let bufferedText = '';
let lastKeyMs = 0;

function handleKeyDown(event: KeyboardEvent): void {
  const {key, target, timeStamp} = event;
  if (target instanceof Element && target.matches(':read-write')) {
    return;
  }
  const text = timeStamp - lastKeyMs > MAX_KEY_INTERVAL_MS ? '' : bufferedText;
  lastKeyMs = timeStamp;
  if (key === 'Enter' && text.length >= MIN_CODE_LENGTH) {
    // The scanner's Enter must not press the focused button.
    event.preventDefault();
    event.stopPropagation();
    listeners.at(-1)?.(text);
  }
  bufferedText = key === 'Enter' ? '' : text + (/^\S$/.test(key) ? key : '');
}

export function subscribeToKeyboardScans(
  listener: (text: string) => void,
): () => void {
  listeners.push(listener);
  // Adding the same handler again has no effect.
  window.addEventListener('keydown', handleKeyDown, true);
  return () => {
    listeners = listeners.filter(other => other !== listener);
    if (listeners.length === 0) {
      window.removeEventListener('keydown', handleKeyDown, true);
    }
  };
}
