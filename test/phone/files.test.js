import { checkFileSize, readBackup } from '../../src/rules/backup/file';
import * as files from '../../src/services/files';
import { readFixture } from '../support/fixtures';
import { disk, nativeModules } from './native/modules';

const { RNDocumentPicker, RNShare, ReactNativeFs } = nativeModules;

describe('exporting', () => {
  test('writes UTF-8 to the cache, and clearing works with or without a file there', async () => {
    await files.clearExports();
    const { path, size } = await files.writeExport('a.json', 'ä🔓');
    expect([path, size]).toEqual(['/My App/Caches/exports/a.json', 6]);
    expect(disk.get(path).toString()).toBe('ä🔓');
    await files.clearExports();
    expect(disk.size).toBe(0);
  });

  test('shares a file address, and a cancel is no failure', async () => {
    RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
    await files.share('/My App/a.json');
    expect(RNShare.open.mock.calls).toMatchObject([[{ urls: ['file:///My%20App/a.json'] }]]);
  });

  test('rejects when the share sheet fails', async () => {
    RNShare.open.mockRejectedValue(new Error('not_available'));
    await expect(files.share('/a.json')).rejects.toThrow('not_available');
  });
});

describe('importing', () => {
  async function pickAndRead(bytes, size = null) {
    RNDocumentPicker.pick.mockResolvedValue([{ uri: 'content://downloads/7', size }]);
    RNDocumentPicker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
      disk.set(`/My App/Caches/1F/${fileName}`, bytes);
      return [{ status: 'success', localUri: `file:///My%20App/Caches/1F/${fileName}` }];
    });
    return files.read(await files.pick(), checkFileSize);
  }

  test('reads a copy with a byte-order mark at a percent-encoded path, and deletes it', async () => {
    const clean = readFixture('v1/export.json').toString();
    const text = await pickAndRead(Buffer.from(`\uFEFF${clean}`));
    expect(readBackup(text)).toEqual(readBackup(clean));
    expect(disk.size).toBe(0);
  });

  test('gives null on cancel, and rejects on any other error', async () => {
    const failure = (code) => Object.assign(new Error(code), { code });
    RNDocumentPicker.pick.mockRejectedValue(failure('OPERATION_CANCELED'));
    expect(await files.pick()).toBeNull();
    RNDocumentPicker.pick.mockRejectedValue(failure('NULL_PRESENTER'));
    await expect(files.pick()).rejects.toThrow('NULL_PRESENTER');
  });

  test('rejects when the copy fails', async () => {
    RNDocumentPicker.keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', copyError: 'ENOSPC' },
    ]);
    await expect(pickAndRead(Buffer.from('{}'))).rejects.toThrow('ENOSPC');
  });

  test.each([
    [0, 'empty'],
    [4e9, 'over 30 MB'],
  ])('does not copy a file of %d bytes', async (size, why) => {
    await expect(pickAndRead(null, size)).rejects.toThrow(why);
    expect(RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('does not read a copy that turns out to be too large', async () => {
    await expect(pickAndRead(Buffer.alloc(31 * 1024 * 1024))).rejects.toThrow('over 30 MB');
    expect(ReactNativeFs.readFile).not.toHaveBeenCalled();
    expect(disk.size).toBe(0);
  });
});
