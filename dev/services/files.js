/**
 * The files service in a browser: sharing is a download, and picking is a file chooser.
 */

const exportUrls = new Map();

export async function clearExports() {
  exportUrls.forEach((url) => URL.revokeObjectURL(url));
  exportUrls.clear();
}

export async function writeExport(name, text) {
  const file = new Blob([text], { type: 'application/json' });
  exportUrls.set(name, URL.createObjectURL(file));
  return { path: name, size: file.size };
}

export async function share(path) {
  Object.assign(document.createElement('a'), {
    href: exportUrls.get(path),
    download: path,
  }).click();
}

export function pick() {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function read(file, checkSize) {
  checkSize(file.size);
  return file.text();
}
