import { readFile, truncate, writeFile } from 'node:fs/promises';
import { runWithCsvFile } from '@/tests/fixtures/cli';
import { readCsvText, writeCsvFile } from './csvFile';

function readBytes(bytes) {
  return runWithCsvFile([], async (filePath) => {
    await writeFile(filePath, bytes);
    return readCsvText(filePath);
  });
}

function writeRows(rows) {
  return runWithCsvFile([], async (filePath) =>
    readFile(await writeCsvFile(filePath, rows), 'utf8'),
  );
}

test('removes a byte order mark', async () => {
  expect(await readBytes(Buffer.from('\uFEFFName'))).toBe('Name');
});

test('names the first line that is not UTF-8, and how to convert it', async () => {
  await expect(readBytes(Buffer.from('Name\r\nMaya\r\nCôté', 'latin1'))).rejects.toThrow(
    'Line 3: The text is not UTF-8. In Excel, choose Save As, then "CSV UTF-8".',
  );
});

test('refuses an empty file', async () => {
  await expect(readBytes(Buffer.alloc(0))).rejects.toThrow('is empty');
});

test('refuses a file over 20 MB', async () => {
  const reading = runWithCsvFile([], async (filePath) => {
    await truncate(filePath, 20_000_001);
    return readCsvText(filePath);
  });

  await expect(reading).rejects.toThrow('is larger than 20 MB');
});

test('writes a byte order mark and CRLF line ends, for Excel', async () => {
  expect(await writeRows([['Name'], ['Côté']])).toBe('\uFEFF"Name"\r\n"Côté"\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\n+1'])(
  'writes the cell %j as text, not as a formula',
  async (cell) => {
    expect(await writeRows([[cell]])).toBe(`\uFEFF"'${cell}"\r\n`);
  },
);
