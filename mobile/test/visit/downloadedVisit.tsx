import { act } from '@testing-library/react-native';
import { entryIdOf } from '@emw/core/records/fieldWork';
import { openDeviceEngine } from '@emw/core/sync/device/engine';
import { VisitScreen } from '@/components/kit/visit/VisitScreen';
import { sha256 } from '@/lib/platform/hash';
import { newId } from '@/lib/platform/ids';
import { device, showEngine } from '@/stores/device';
import { useSession } from '@/stores/session';
import { renderInApp } from '../support/renderInApp';

const names = 'member customer site unit request visit template seal temperature'.split(' ');
export const ids = Object.fromEntries(names.map((name) => [name, newId()]));
export const entryOf = (item) => entryIdOf({ visitId: ids.visit, unitId: ids.unit, itemId: item });
export const answerTo = (item) => device().view.get('entry', entryOf(item))?.values.value ?? null;

export const record = (recordType, recordId, values, revs = {}) => ({
  recordType,
  recordId,
  values,
  revs,
});

export const visitRecord = (values = {}) =>
  record('visit', ids.visit, {
    requestId: ids.request,
    siteId: ids.site,
    technicianId: ids.member,
    templateVersionId: ids.template,
    equipmentIds: [ids.unit],
    startAt: '2027-01-06T09:00:00.000Z',
    endAt: '2027-01-06T10:00:00.000Z',
    ...values,
  });

const job = () => [
  visitRecord(),
  record('customer', ids.customer, { name: 'Harbour Foods' }),
  record('site', ids.site, { customerId: ids.customer, name: 'Quay store' }),
  record('equipment', ids.unit, { siteId: ids.site, name: 'Freezer', location: 'Dock 2' }),
  record('request', ids.request, { siteId: ids.site, title: 'Service', equipmentIds: [ids.unit] }),
  record('templateVersion', ids.template, {
    name: 'Service',
    items: [
      { id: ids.seal, kind: 'check', label: 'Door seal' },
      { id: ids.temperature, kind: 'reading', label: 'Air', unit: '°C', min: '-22', max: '-18' },
    ],
  }),
];

/** A phone whose storage outlives its engine, and a server that only hands out one visit. */
export function newPhone() {
  const values = new Map();
  const files = new Map();
  let records = job();
  const phone = {
    isFull: false,
    files,
    /** Downloads the visit with these records added, or in place of those with their ids. */
    async receive(...changed) {
      const isReplaced = ({ recordId }) => changed.some((each) => each.recordId === recordId);
      records = [...records.filter((each) => !isReplaced(each)), ...changed];
      await act(async () => expect(await device().download([ids.visit])).toBeNull());
    },
    /** Starts from storage alone, as after the system has killed the app. */
    async launch() {
      const me = {
        member: { id: ids.member, name: 'Tam', email: 'tam@example.com', role: 'technician' },
        workspace: { timeZone: 'UTC', subscriptionStatus: 'trial' },
      };
      const engine = await openDeviceEngine({
        memberId: ids.member,
        storage,
        transport,
        now: Date.now,
        newId,
        sha256,
      });
      act(() => {
        useSession.setState({ stage: 'member', me });
        showEngine(ids.member, engine);
      });
    },
  };
  const storage = {
    load: async () => new Map(JSON.parse(JSON.stringify([...values]))),
    async write(entries) {
      if (phone.isFull) throw new Error('This device is out of space.');
      for (const [key, value] of entries) {
        if (value === undefined) values.delete(key);
        else values.set(key, value);
      }
    },
    writeFile: async (key, bytes) => void files.set(key, bytes),
    readFile: async (key) => files.get(key) ?? null,
    removeFile: async (key) => void files.delete(key),
    listFiles: async () => [...files.keys()],
  };
  const transport = {
    async download() {
      const copies = [{ scope: `visit:${ids.visit}`, tag: newId(), records }];
      const serverTime = new Date().toISOString();
      return { status: 200, body: { serverTime, copies, missingFiles: [], gone: [] } };
    },
  };
  return phone;
}

export const showVisit = () => renderInApp(<VisitScreen visitId={ids.visit} />);
