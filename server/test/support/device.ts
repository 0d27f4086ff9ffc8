import { contentOf } from '@emw/core/sync/device/report/compose';
import { issueEdits } from '@emw/core/sync/device/report/edits';
import { freezeContent } from '@emw/core/report/hash';
import { openDeviceEngine } from '@emw/core/sync/device/engine';
import type { HttpAnswer, Transport } from '@emw/core/sync/device/ports';
import type { DeviceEngine, Edit } from '@emw/core/sync/device/types';
import { FILE_HASH_HEADER, type CopiesRequest } from '@emw/core/sync/wire';
import { pickBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { sha256 } from '../../src/seed/localDevice';
import type { ApiClient } from './client';
import { Disk } from './disk';

const PIXEL = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

/** A valid picture whose bytes differ with `mark`. */
export const pictureOf = (mark: string, padding = 0) =>
  new Uint8Array(Buffer.concat([PIXEL, Buffer.from(mark), Buffer.alloc(padding)]));

/** A JPEG that says where it was taken, and that it lies on its side. */
export const LOCATED_PHOTO = await sharp({
  create: { width: 300, height: 200, channels: 3, background: 'teal' },
})
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
  .jpeg()
  .toBuffer();

/** Issues the visit's report with this picture as its signature, and returns the picture's key. */
export async function signVisit(engine: DeviceEngine, visitId: string, picture: Uint8Array) {
  const imageKey = await engine.addFile(`visit:${visitId}`, picture, 'image/png');
  const frozen = await freezeContent(contentOf(engine.view, visitId, { id: randomUUID() }), sha256);
  const signedAt = new Date().toISOString();
  const signature = { id: randomUUID(), signerName: 'Ada Byrne', imageKey, signedAt };
  await engine.edit(...issueEdits(frozen, { outcome: 'signed', signature }));
  return imageKey;
}

const BINARY = { 'content-type': 'application/octet-stream' };

/** A device takes nothing that today's rules refuse. A value with this in it meets a stricter server. */
export const REFUSED = '.400400';
export function spoiled(json: string) {
  const request = JSON.parse(json);
  for (const change of request.changes) {
    if (typeof change.value === 'string') change.value = change.value.replace(REFUSED, '\0');
  }
  return request;
}

export interface Call {
  kind: keyof Transport;
  /** The sync request, the visit ids or the file's key. */
  body: any;
  /** A sync's or a download's request. A change to it is delivered. */
  asked?: CopiesRequest;
  /** Of a file's piece. */
  offset?: number;
  length?: number;
  /** Sends it to the server, now or later and any number of times; or only so much of a piece. */
  deliver(length?: number): Promise<HttpAnswer>;
}

export type Network = (call: Call) => Promise<HttpAnswer>;
export type TestDevice = Awaited<ReturnType<typeof openTestDevice>>;

export const working: Network = (call) => call.deliver();
export const offline: Network = () => Promise.reject(new Error('No network.'));
export const losingAnswers: Network = (call) => call.deliver().then(() => offline(call));
export const hasChanges = ({ kind, body }: Call) => kind === 'sync' && body.changes.length > 0;

/** The real engine over HTTP. A test swaps its `network`, `member` and `disk`, and sets its clock. */
export async function openTestDevice(member: ApiClient, visitIds: string[] = []) {
  function carry(made: Call) {
    device.calls.push(made);
    return device.network(made);
  }
  const transport: Transport = {
    sync: (request) =>
      carry({
        ...{ kind: 'sync', body: request, asked: request },
        deliver: () => device.member.send('POST', '/sync', spoiled(JSON.stringify(request))),
      }),
    download(ids, asked) {
      function deliver() {
        const fields = { ids: ids.join(), ...asked, held: JSON.stringify(asked.held) };
        const query = new URLSearchParams(pickBy(fields, Boolean) as Record<string, string>);
        return device.member.send('GET', `/visits/download?${query}`);
      }
      return carry({ kind: 'download', body: ids, asked, deliver });
    },
    upload(place, bytes) {
      const path = `/files/pieces?${new URLSearchParams(place as never)}`;
      const deliver = (length = bytes.length) =>
        device.member.send('POST', path, bytes.subarray(0, length), BINARY);
      return carry({ kind: 'upload', body: place.key, ...place, length: bytes.length, deliver });
    },
    async fetchFile(key, offset, length) {
      const range = `bytes=${offset}-${offset + length - 1}`;
      const deliver = () => device.member.send('GET', `/files/${key}`, undefined, { range });
      const answer: any = await carry({ kind: 'fetchFile', body: key, offset, length, deliver });
      if (answer.status !== 206) return { bytes: null, isAbsent: answer.status === 404 };
      const size = Number(answer.headers.get('content-range').split('/')[1]);
      return {
        bytes: answer.body,
        size,
        sha256: answer.headers.get(FILE_HASH_HEADER) ?? undefined,
      };
    },
  };

  const device = {
    member,
    disk: new Disk(),
    network: working,
    calls: [] as Call[],
    clockOffset: 0,
    engine: undefined as unknown as DeviceEngine,

    /** Starts the app again on whatever its disk holds. */
    async relaunch() {
      device.disk = device.disk.copy();
      const now = () => Date.now() + device.clockOffset;
      const { storage } = device.disk;
      device.engine = await openDeviceEngine({
        memberId: device.member.id,
        storage,
        transport,
        now,
        newId: randomUUID,
        sha256,
      });
    },
    /** One sync over this network. */
    async sync(network = working) {
      device.network = network;
      return device.engine.sync().finally(() => (device.network = working));
    },
    /** A screen that shows the record as it is now, however much later it saves. */
    formOf(recordType: string, recordId: string, scope = `visit:${recordId.split(':')[0]}`) {
      const shown = device.engine.view.get(recordType as 'entry', recordId);
      const save = (values: object) =>
        device.engine.edit({ scope, recordType, recordId, values, shown } as Edit);
      return { save };
    },
    async write(scope: string, recordType: string, values: object, id: string = randomUUID()) {
      await device.formOf(recordType, id, scope).save(values);
      return id;
    },
    type: (entryId: string, value: string | null) =>
      device.write(`visit:${entryId.split(':')[0]}`, 'entry', { value }, entryId),
    shown: (entryId: string) => device.engine.view.get('entry', entryId)?.values.value,
    note: (visitId: string, text: string) =>
      device.write(`visit:${visitId}`, 'finding', { visitId, text }),
    async photograph(visitId: string, bytes: Uint8Array = pictureOf(randomUUID())) {
      const scope = `visit:${visitId}`;
      const fileKey = await device.engine.addFile(scope, bytes, 'image/png');
      await device.write(scope, 'photo', { ownerType: 'visit', ownerId: visitId, fileKey });
      return fileKey;
    },
    sign: (visitId: string) => signVisit(device.engine, visitId, pictureOf(randomUUID())),
    /** `proposed` holds values of the visit that go with the report, as from the Complete screen. */
    async issueReport(visitId: string, correctionReason?: string, proposed = {}) {
      const { view } = device.engine;
      const content = contentOf(view, visitId, { id: randomUUID(), correctionReason, proposed });
      const frozen = await freezeContent(content, sha256);
      const visit = { scope: `visit:${visitId}`, recordType: 'visit', recordId: visitId };
      await device.engine.edit(
        { ...visit, values: proposed, shown: view.get('visit', visitId) } as Edit,
        ...issueEdits(frozen, { outcome: 'absent' }),
      );
    },
  };

  await device.relaunch();
  const failure = await device.engine.download(visitIds);
  if (failure) throw new Error(failure.message);
  device.calls = [];
  return device;
}
