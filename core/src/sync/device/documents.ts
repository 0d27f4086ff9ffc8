import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { LIMITS } from '../../limits';
import { siteScope } from '../scopes';
import type { CarryOutcome, DeviceEngine, DeviceView } from './types';
import { downloadedVisitOf } from './visits';

export interface SiteDocument {
  id: string;
  fileKey: string;
  name: string;
  mime: string | null;
  /** The copy that names it, and so keeps its file. */
  scope: string;
}

/** The documents of a downloaded unit or site. */
export function documentsOf(view: DeviceView, ownerId: string): SiteDocument[] {
  const scope = siteScope(view.get('equipment', ownerId)?.values.siteId ?? ownerId);
  return view
    .where('document', 'ownerId', ownerId)
    .flatMap(({ id, values: { fileKey, caption, mime } }) =>
      fileKey ? { id, fileKey, name: caption || 'Document', mime, scope } : [],
    );
}

/** One document for each file of these visits' units and sites that is not on the device. */
export function documentsToCarry(engine: DeviceEngine, visitIds: string[]): SiteDocument[] {
  const { view } = engine;
  const ownerIds = visitIds.flatMap((id) => {
    const downloaded = downloadedVisitOf(view, id);
    return downloaded ? [downloaded.siteId, ...downloaded.units.map((unit) => unit.id)] : [];
  });
  const lacking = [...new Set(ownerIds)]
    .flatMap((ownerId) => documentsOf(view, ownerId))
    .filter(({ fileKey }) => !engine.file(fileKey));
  return [...new Map(lacking.map((document) => [document.fileKey, document])).values()];
}

export type SizedDocument = SiteDocument & { size: number };

/** Leaves out those whose file the server lacks. */
export async function withSizes(
  documents: SiteDocument[],
  fetchSizes: (keys: string[]) => Promise<Record<string, number>>,
): Promise<SizedDocument[]> {
  const pages = chunk(documents, LIMITS.fileSizes).map(async (page) => {
    const sizes = await fetchSizes(page.map(({ fileKey }) => fileKey));
    return page.flatMap((document) => {
      const size = sizes[document.fileKey];
      return size === undefined ? [] : { ...document, size };
    });
  });
  return (await Promise.all(pages)).flat();
}

export const totalSizeOf = (documents: SizedDocument[]): number =>
  sumBy(documents, ({ size }) => size);

/** Smallest first, so that one long manual holds up no other. Ends early at a cut or a full device. */
export async function carryDocuments(
  engine: DeviceEngine,
  documents: SizedDocument[],
  onBytes: (arrived: number) => void,
): Promise<Exclude<CarryOutcome, 'absent'>> {
  let done = 0;
  for (const { scope, fileKey, size } of [...documents].sort((a, b) => a.size - b.size)) {
    const outcome = await engine.carryFile(scope, fileKey, (arrived) => onBytes(done + arrived));
    if (outcome === 'cut' || outcome === 'no_room') return outcome;
    onBytes((done += size));
  }
  return 'kept';
}
