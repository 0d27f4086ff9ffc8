import type { HttpAnswer, Transport } from '@emw/core/sync/device/ports';
import { syncRequest, type CopiesRequest, type DownloadAnswer } from '@emw/core/sync/wire';
import { ApiError, invalid, tooLarge } from '../../src/errors';
import { requireSubscription, type Actor } from '../../src/base/actor';
import { readStoredFile } from '../../src/base/files/files';
import { downloadVisits, synchronize } from '../../src/base/sync/sync';
import { takePiece } from '../../src/seed/localDevice';
import { REFUSED, spoiled } from '../support/device';
import type { Handset } from './handset';
import { INJECTED, type World } from './world';

/** Marks in a value or a file: the server always fails on it, finds it too large, or refuses it. */
export const BAD = { fails: 'bad-500', huge: 'bad-413', refused: REFUSED };
export const isBad = (value: unknown) =>
  typeof value === 'string' && Object.values(BAD).some((mark) => value.includes(mark));

type Deliver = () => Promise<HttpAnswer>;

const NARROW_ROOMS = [1, 900, 2_000, 5_000];

const silence = () => Promise.reject(new Error('No answer.'));
const FATES = {
  'is lost': silence,
  'loses its answer': (deliver: Deliver) => deliver().then(silence),
  'arrives twice': (deliver: Deliver) => deliver().then(deliver),
  'meets a login page': async () => ({ status: 200, body: '<html>Hotel Wi-Fi</html>' }),
  'meets a 503': async () => ({ status: 503, body: 'Service Unavailable' }),
  'is delayed': (deliver: Deliver, world: World) => silence(world.delayed.push(deliver)),
  'has a late twin': (deliver: Deliver, world: World) => deliver(world.delayed.push(deliver)),
  'meets a 500': (_: Deliver, world: World) =>
    world.serve(world.stage.office, () => Promise.reject(INJECTED)),
};
const FATE_NAMES = [...Object.keys(FATES), 'has a late twin', 'loses its answer'];

/** The server's real services behind a network that loses, delays and doubles. */
export function transportOf(world: World, handset: Handset): Transport {
  const { chance, dependencies } = world;
  const { workspaceId } = handset.actor;
  const serve = (work: (actor: Actor) => Promise<unknown>) =>
    world.serve(handset.actor, async (actor) => {
      if (handset.isSignedOut) throw new ApiError(401, 'unauthenticated', 'Sign in to continue.');
      return work(actor);
    });

  /** Copies here are small, so it takes little room to cut them into parts. */
  const narrowed = <R extends CopiesRequest>(request: R): R =>
    world.troubles.has('narrow') ? { ...request, room: chance.pick(NARROW_ROOMS) } : request;

  async function withWholeCopies(
    actor: Actor,
    { held }: CopiesRequest,
    answering: Promise<DownloadAnswer>,
  ) {
    const answer = await answering;
    const scopes = [...Object.keys(held), ...(answer.patches ?? []).map(({ scope }) => scope)];
    await world.wholeCopies.read(dependencies, actor, scopes);
    return answer;
  }

  /** How much of a transfer gets through before the link is cut. */
  const partOf = (length: number) =>
    length > 0 && world.troubles.has('network') && chance.percent(35)
      ? chance.pick([0, 1, Math.floor(length / 2), length - 1])
      : length;

  async function carry(what: string, send: Deliver): Promise<HttpAnswer> {
    if (handset.disk.hasCrashed) return silence();
    const deliver = async () => {
      const answer = await send();
      const { code, applied, conflicts, rejected } = answer.body as any;
      const counts =
        applied && [applied, conflicts, rejected].map(({ length }) => length).join('/');
      world.tell(`  ${handset.name}: ${what} -> ${answer.status} ${code ?? counts ?? ''}`);
      return answer;
    };
    const isTroubled = world.troubles.has('network') && chance.percent(30);
    const fate = isTroubled && chance.pick(FATE_NAMES);
    if (fate) world.tell(`  ${handset.name}: ${what} ${fate}`);
    await world.meanwhile(handset);
    const answer = await (fate ? FATES[fate](deliver, world) : deliver());
    await world.meanwhile(handset);
    return answer;
  }

  return {
    sync(request) {
      const json = JSON.stringify(narrowed(request));
      const { batchId, previousBatchId, changes } = request;
      const values = changes.map(({ value }) => String(value).slice(0, 12));
      const what = `${batchId?.slice(0, 4) ?? 'read'} after ${previousBatchId?.slice(0, 4)} [${values}]`;
      const holds = (mark: string) =>
        changes.some(({ value }) => typeof value === 'string' && value.includes(mark));
      return carry(what, async () => {
        const answer = await serve((actor) => {
          if (holds(BAD.huge)) throw tooLarge('A request', 2 ** 20);
          if (holds(BAD.fails)) throw INJECTED;
          const synced = synchronize(dependencies, actor, syncRequest.parse(spoiled(json)));
          return withWholeCopies(actor, request, synced);
        });
        if (batchId && answer.status === 200) {
          const { applied, conflicts, rejected } = answer.body as any;
          const outcome = JSON.stringify([applied, conflicts, rejected]);
          await world.observe(handset.person, { id: request.deviceId + batchId, outcome });
        }
        return answer;
      });
    },
    download(ids, request) {
      const asked = narrowed(request);
      return carry('download', () =>
        serve((actor) =>
          withWholeCopies(actor, asked, downloadVisits(dependencies, actor, ids, asked, asked)),
        ),
      );
    },
    async upload(place, bytes) {
      const arriving = partOf(bytes.length);
      const sender = { workspaceId, memberId: `${world.uploadsFolder}-${handset.actor.memberId}` };
      const what = `upload ${place.key.slice(0, 4)} ${place.offset}+${arriving} of ${bytes.length}`;
      const answer = await carry(what, () =>
        serve(async (actor) => {
          requireSubscription(actor);
          const piece = bytes.subarray(0, arriving);
          const taken = await takePiece(dependencies, sender, place, piece, (whole) => {
            if (whole.includes(BAD.refused)) throw invalid({ file: 'It is damaged.' });
          });
          if (taken.fileKey) world.uploads += 1;
          return taken;
        }),
      );
      return arriving < bytes.length ? silence() : answer;
    },
    async fetchFile(key, offset, length) {
      const { bytes, size } = await readStoredFile(dependencies, workspaceId, key);
      const piece = bytes.subarray(offset, offset + length);
      const arriving = partOf(piece.length);
      // A few bytes stand for a piece, so that these small files take several.
      return arriving < piece.length / 3 ? silence() : { bytes: piece.subarray(0, arriving), size };
    },
  };
}
