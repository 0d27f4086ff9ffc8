import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printLabel } from '@/components/kit/equipment/printLabel';

test('a label is printed on the phone, with names kept as text, and shared', async () => {
  await printLabel({ customer: '<b>Łódź</b>', unit: { name: 'Freezer', qrCode: 'ABCDE12345' } });
  const [{ html }] = printToFileAsync.mock.lastCall;
  for (const part of ['<svg', 'ABCDE-12345', '&#60;b&#62;Łódź']) expect(html).toContain(part);
  expect(new File(shareAsync.mock.lastCall[0]).textSync()).toBe('%PDF-1.4');
});
