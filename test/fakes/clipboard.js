export function createFakeClipboard() {
  const clipboard = {
    text: null,
    async copy(text) { clipboard.text = text; },
  };
  return clipboard;
}
