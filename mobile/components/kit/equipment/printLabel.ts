import QRCode from 'qrcode';
import { unitNameOf } from '@emw/core/records/names';
import { labelHtmlOf, type LabelFacts } from '@emw/core/report/label';
import { printPage } from '@/lib/platform/print';

/** Makes a unit's label on this device, with no network. */
export async function printLabel(facts: LabelFacts): Promise<void> {
  const svg = await QRCode.toString(facts.unit.qrCode, { type: 'svg', errorCorrectionLevel: 'H' });
  await printPage(labelHtmlOf(facts, svg), `Label ${unitNameOf(facts.unit)}.pdf`);
}
