import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printLabel } from '@/components/kit/equipment/printLabel';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a label is printed on the phone, with names kept as text, and shared', async () => {
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.write('%PDF-1.4');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });

  await printLabel({ customer: '<b>Łódź</b>', unit: { name: 'Freezer', qrCode: 'ABCDE12345' } });
  const [{ html }] = printToFileAsync.mock.lastCall;
  for (const part of ['<svg', 'ABCDE-12345', '&#60;b&#62;Łódź']) expect(html).toContain(part);
  expect(new File(shareAsync.mock.lastCall[0]).textSync()).toBe('%PDF-1.4');
});
