import { startAutoSync } from '@emw/core/sync/device/autoSync';
import { leavingAdviceOf } from '@emw/core/sync/device/backlog';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { offline, pictureOf, working, type Call, type Network } from '../support/device';
import { serverForFile } from '../support/server';
import { sceneOn } from './scene';

// `npm run mutations` disables each of these rules, and finds its test by name.
const server = await serverForFile();

const PIECE = 32 * 1024;
const isPiece = ({ kind, length }: Call) => kind === 'upload' && length! > 0;
const bytesIn = (calls: Call[]) => calls.reduce((sum, { length = 0 }) => sum + length, 0);

/** Carries so many bytes of files, then nothing more. */
const dyingAfter =
  (bytes: number): Network =>
  async (call) => {
    if (bytes < 0) return offline(call);
    bytes -= call.length ?? 0;
    if (bytes >= 0) return call.deliver();
    await call.deliver(call.length! + bytes);
    return offline(call);
  };

async function withPhoto(size = 100_000) {
  const scene = await sceneOn(server);
  const { phone, firm, visitId } = scene;
  const bytes = pictureOf(randomUUID(), size);
  const key = await phone.photograph(visitId, bytes);
  const hasArrived = async (wanted = key) =>
    (await firm.office.send('GET', `/files/${wanted}`)).status === 200;
  return { ...scene, bytes, key, hasArrived };
}

/** Runs `act` while the first piece is on its way. */
const duringFirstPiece = (act: () => unknown): Network => {
  let hasActed = false;
  return async (call) => {
    if (isPiece(call) && !hasActed) await ((hasActed = true), act());
    return call.deliver();
  };
};

describe('uploads', () => {
  test('after a cut and a restart, an upload sends only what the server lacks', async () => {
    const { phone, bytes, hasArrived } = await withPhoto();
    await phone.sync(dyingAfter(PIECE + 1000));
    await phone.relaunch();
    phone.calls = [];
    await phone.sync();
    expect([await hasArrived(), bytesIn(phone.calls)]).toEqual([true, bytes.length - PIECE - 1000]);
  });

  test('progress is what the server has confirmed', async () => {
    const { phone, key } = await withPhoto();
    const shown = new Set();
    phone.engine.subscribe(() => shown.add(phone.engine.status().progress?.file?.sentBytes ?? 0));
    let pieces = 0;
    await phone.sync(async (call) => {
      if (pieces > 1) return offline(call);
      return isPiece(call) && ++pieces
        ? call.deliver(1000).then(() => offline(call))
        : working(call);
    });
    await phone.relaunch();
    expect([[...shown], phone.engine.file(key)?.sentBytes]).toEqual([[0, 1000], 1000]);
  });

  test('pieces shrink until they pass a link that loses every long request', async () => {
    const { phone, hasArrived } = await withPhoto(20_000);
    await phone.sync((call) => (call.length! > 3000 ? offline(call) : working(call)));
    expect(await hasArrived()).toBe(true);
  });

  test("pieces shrink to what a proxy's limit allows", async () => {
    const { phone, hasArrived } = await withPhoto();
    await phone.sync(async (call) =>
      call.length! > 20_000 ? { status: 413, body: '<html>' } : working(call),
    );
    expect(await hasArrived()).toBe(true);
  });

  test('pieces grow on a good link, and take about six seconds on a slow one', async () => {
    const { phone, visitId } = await withPhoto(200_000);
    const sizes = () => phone.calls.splice(0).flatMap((call) => (isPiece(call) ? call.length : []));
    const atRate = (bytesPerMs: number) =>
      phone.sync((call) => {
        phone.clockOffset += (call.length ?? 0) / bytesPerMs;
        return call.deliver();
      });
    const frozen = vi.spyOn(Date, 'now').mockReturnValue(Date.now());
    await atRate(1000);
    const fast = sizes();
    await phone.relaunch();
    await phone.photograph(visitId, pictureOf(randomUUID(), 100_000));
    await atRate(4).finally(() => frozen.mockRestore());
    expect([fast.length, sizes().slice(0, 3)]).toEqual([2, [PIECE, 24_000, 24_000]]);
  });

  test('a server that is slow to answer does not shrink the pieces to nothing', async () => {
    const { phone } = await withPhoto(40_000 + PIECE);
    await phone.sync((call) => ((phone.clockOffset += 12_000), call.deliver()));
    expect(phone.calls.filter(isPiece)).toHaveLength(4);
  });

  test('a signature goes before photos, even one that is half sent', async () => {
    const { phone, visitId, key } = await withPhoto();
    let signature;
    await phone.sync(duringFirstPiece(async () => (signature = await phone.sign(visitId))));
    expect(phone.calls.filter(isPiece).map(({ body }) => body)).toEqual([key, signature, key]);
  });

  test('a signature that met a passing fault does not wait for every photo', async () => {
    const { phone, visitId, key } = await withPhoto(0);
    const other = await phone.photograph(visitId);
    const signature = await phone.sign(visitId);
    let faults = 1;
    await phone.sync(async (call) =>
      isPiece(call) && faults-- > 0 ? { status: 503, body: '' } : working(call),
    );
    const order = phone.calls.filter(isPiece).map(({ body }) => body);
    expect(order).toEqual([signature, key, signature, other]);
  });

  test('a file that is never answered falls behind the others', async () => {
    const { phone, visitId, key, hasArrived } = await withPhoto(0);
    const other = await phone.photograph(visitId);
    for (const _try of [1, 2, 3, 4]) {
      await phone.sync((call) => (call.body === key ? offline(call) : working(call)));
    }
    expect([await hasArrived(), await hasArrived(other)]).toEqual([false, true]);
  });

  test('a new reading does not wait for the rest of a photo', async () => {
    const { phone, reading } = await withPhoto();
    await phone.sync(duringFirstPiece(() => phone.type(reading, '5')));
    const [, ...afterFirstPiece] = phone.calls.slice(phone.calls.findIndex(isPiece));
    expect(afterFirstPiece[0].body.changes).toMatchObject([{ value: '5' }]);
  });

  test('a download does not wait for the rest of a photo', async () => {
    const { phone, job, key } = await withPhoto();
    const { visit, scope } = await job.planVisit();
    let atItsEnd;
    const noteState = () => [
      Boolean(phone.engine.downloaded(scope)),
      phone.engine.file(key)?.waiting,
    ];
    await phone.sync(
      duringFirstPiece(() => void (atItsEnd = phone.engine.download([visit.id]).then(noteState))),
    );
    expect(await atItsEnd).toEqual([true, true]);
  });

  test('pieces that do not make up the file are never stored as it', async () => {
    const { phone, firm, key, bytes } = await withPhoto();
    await phone.sync(dyingAfter(PIECE + 1000));
    // As a power cut on the server can leave it.
    await server.dependencies.files.pieces.write(firm.technician.id, key, 5000, [Buffer.from('?')]);
    expect(await phone.sync()).toMatchObject({ kind: 'server' });
    await phone.sync();
    expect(bytes).toEqual(new Uint8Array(await firm.office.get(`/files/${key}`)));
  });

  test('a link that carries something between cuts is tried again at once', async () => {
    const { phone } = await withPhoto(200_000);
    const waits: number[] = [];
    let next = { delayMs: 0, run: () => {} };
    phone.network = dyingAfter(PIECE + 1000);
    const auto = startAutoSync(phone.engine, {
      now: () => Date.now(),
      isOnline: () => true,
      random: () => 0,
      after: (delayMs, run) => ((next = { delayMs, run }), () => {}),
    });
    for (const bytes of [PIECE + 1000, PIECE + 1000, -1, -1]) {
      await vi.waitUntil(() => !phone.engine.status().busy, 15_000);
      waits.push(next.delayMs);
      phone.network = dyingAfter(bytes);
      next.run();
    }
    auto.stop();
    expect(waits).toEqual([2000, 2000, 2000, 4000]);
  });

  test('says when only photos are left to send', async () => {
    const { phone, visitId, key } = await withPhoto();
    const signature = await phone.sign(visitId);
    const advice = [leavingAdviceOf(phone.engine)];
    for (const stuck of [signature, key, null]) {
      await phone.sync((call) => (call.body === stuck ? offline(call) : working(call)));
      advice.push(leavingAdviceOf(phone.engine));
    }
    expect(advice).toEqual(['work_waits', 'work_waits', 'only_photos', 'nothing_waits']);
  });
});

describe('downloads of files', () => {
  async function withPhotoOnServer(size?: number) {
    const scene = await withPhoto(size);
    await scene.phone.sync();
    return scene;
  }

  test('a cut download goes on from what had arrived', async () => {
    const { laptop, key, bytes } = await withPhotoOnServer();
    await laptop.sync((call) => (call.offset! > 0 ? offline(call) : working(call)));
    laptop.calls = [];
    await laptop.sync();
    expect(laptop.calls.find(({ kind }) => kind === 'fetchFile')?.offset).toBe(PIECE);
    expect(laptop.disk.files.get(key)).toEqual(bytes);
  });

  test('a download shrinks its pieces until they pass', async () => {
    const { laptop, key } = await withPhotoOnServer(20_000);
    for (const _try of [1, 2, 3]) {
      await laptop.sync((call) => (call.length! > 3000 ? offline(call) : working(call)));
    }
    expect(laptop.disk.files.has(key)).toBe(true);
  });

  test('pictures that the server has leave room for new work, and the download says so', async () => {
    const { laptop, visitId, reading, stored } = await withPhotoOnServer();
    laptop.disk.freeBytes = 1e6;
    await laptop.type(reading, '5');
    expect(await laptop.engine.download([visitId])).toMatchObject({ kind: 'device_full' });
    expect([await laptop.sync(), laptop.disk.files.size, await stored()]).toEqual([null, 0, '5']);
  });
});
