import { entryIdOf } from '@emw/core/records/fieldWork';
import type { Editable, RecordType } from '@emw/core/records/registry';
import { contentOf } from '@emw/core/sync/device/report/compose';
import { issueEdits, type Ending } from '@emw/core/sync/device/report/edits';
import { printedBy, reportEmailEdit } from '@emw/core/sync/device/report/emails';
import { freezeContent } from '@emw/core/report/hash';
import type { DeviceEngine, Edit, SyncFailure } from '@emw/core/sync/device/types';
import { downloadedVisitOf, type DownloadedVisit } from '@emw/core/sync/device/visits';
import { visitScope } from '@emw/core/sync/scopes';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import type { Actor } from '../base/actor';
import { openLocalDevice, sha256 } from './localDevice';
import { gaugePhoto, signaturePicture } from './pictures';

function requireSuccess(failure: SyncFailure | null, device: DeviceEngine): void {
  const problem = failure ?? device.unsent().rejected[0];
  if (problem) throw new Error(`The sample data could not be made. ${problem.message}`);
}

/** One person doing one visit on their own device. */
export class FieldVisit {
  private constructor(
    private readonly dependencies: Dependencies,
    private readonly device: DeviceEngine,
    readonly downloaded: DownloadedVisit,
  ) {}

  static async download(dependencies: Dependencies, actor: Actor, id: string): Promise<FieldVisit> {
    const device = await openLocalDevice(dependencies, actor);
    requireSuccess(await device.download([id]), device);
    return new FieldVisit(
      dependencies,
      device,
      downloadedVisitOf(device.view, id) as DownloadedVisit,
    );
  }

  /** `answers` follow the order of the unit's items; a gap leaves that item alone. */
  async answer(unitId: string, answers: (string | undefined)[]): Promise<void> {
    const items = this.downloaded.units.find(({ id }) => id === unitId)?.items ?? [];
    for (const [position, { id: itemId }] of items.entries()) {
      const value = answers[position];
      const id = entryIdOf({ visitId: this.downloaded.id, unitId, itemId });
      if (value !== undefined) await this.write('entry', { value }, id);
    }
  }

  note(type: 'finding' | 'workItem', text: string, equipmentId?: string): Promise<void> {
    return this.write(type, { visitId: this.downloaded.id, equipmentId, text });
  }

  fitPart(name: string, qty: string, equipmentId?: string): Promise<void> {
    return this.write('usedPart', { visitId: this.downloaded.id, equipmentId, name, qty });
  }

  async photograph(caption: string, needleDegrees: number, equipmentId?: string): Promise<void> {
    const mime = 'image/jpeg';
    const fileKey = await this.device.addFile(this.scope, await gaugePhoto(needleDegrees), mime);
    const photo = { fileKey, mime, caption, equipmentId, takenAt: this.now };
    await this.write('photo', { ownerType: 'visit', ownerId: this.downloaded.id, ...photo });
  }

  /** Issues the next version. Without a signer it is an office correction, and is not emailed. */
  async issue(signerName: string | null, correctionReason?: string): Promise<void> {
    const { id: visitId, visit } = this.downloaded;
    await this.write('visit', { startedAt: visit.startAt, endedAt: visit.endAt }, visitId);
    const content = contentOf(this.device.view, visitId, { id: randomUUID(), correctionReason });
    let ending: Ending = { outcome: 'not_asked' };
    if (signerName) {
      const picture = await signaturePicture(signerName);
      const imageKey = await this.device.addFile(this.scope, picture, 'image/png');
      const signature = { id: randomUUID(), signerName, imageKey, signedAt: this.now };
      ending = { outcome: 'signed', signature };
    }
    const edits = issueEdits(await freezeContent(content, sha256), ending);
    const to = signerName && this.downloaded.customer.email;
    if (to) edits.push(reportEmailEdit(printedBy(visitId, edits), randomUUID(), to));
    await this.device.edit(...edits);
  }

  async sync(): Promise<void> {
    requireSuccess(await this.device.sync(), this.device);
  }

  private get scope(): string {
    return visitScope(this.downloaded.id);
  }

  private get now(): string {
    return this.dependencies.now().toISOString();
  }

  private write<T extends RecordType>(
    recordType: T,
    values: Partial<Editable<T>>,
    recordId: string = randomUUID(),
  ): Promise<void> {
    const shown = this.device.view.get(recordType, recordId);
    return this.device.edit({ scope: this.scope, recordType, recordId, values, shown } as Edit);
  }
}
