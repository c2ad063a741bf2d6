export function confirmUnload(): () => void {
  const controller = new AbortController();
  window.addEventListener('beforeunload', event => event.preventDefault(), {
    signal: controller.signal,
  });
  return () => controller.abort();
}
