import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { changesOf, planJob, wireDevice } from './support/job';
import { serverForFile } from './support/server';

const server = await serverForFile();
const firm = await server.createFirm();
const { office, owner, technician } = firm;
const codesOf = ({ rejected }) => rejected.map(({ code }) => code);

describe('deciding a field', () => {
  test('different fields of one record merge, and the same field is held', async () => {
    const { entryId, items } = await planJob(firm);
    const id = entryId(items.reading);
    await wireDevice(office).sync(changesOf('entry', id, { value: '1.10' }));
    const answer = await wireDevice(technician).sync(
      changesOf('entry', id, { value: '4.50', note: 'Door open' }),
    );
    expect(answer.applied).toMatchObject([{ field: 'note' }]);
    expect(answer.conflicts).toMatchObject([{ localValue: '4.50', serverValue: '1.10' }]);
    expect(await office.get(`/entries/${id}`)).toMatchObject({ value: '1.10', note: 'Door open' });
    expect((await office.get(`/conflicts?recordId=${id}`)).items).toMatchObject([
      {
        subject: { title: 'Freezer runs warm', unitName: 'Freezer 1', unitOfMeasure: '°C' },
        localBy: technician.id,
        serverBy: office.id,
      },
    ]);
  });

  test('a resolution closes the conflict and the history keeps the value not chosen', async () => {
    const { entryId, items, visit } = await planJob(firm);
    const id = entryId(items.reading);
    await wireDevice(office).sync(changesOf('entry', id, { value: '1' }));
    const [held] = (await wireDevice(technician).sync(changesOf('entry', id, { value: '2' })))
      .conflicts;
    const [change] = changesOf('entry', id, { value: '1' }, { value: held.serverRev });
    const choice = [{ ...change, resolves: { id: held.id, rev: held.rev } }];

    const colleague = await firm.addMember('technician');
    expect(codesOf(await wireDevice(colleague).sync(choice))).toEqual(['forbidden']);
    await wireDevice(owner).sync(choice);
    expect((await office.get(`/conflicts?visitId=${visit.id}`)).items).toEqual([]);
    const { items: lines } = await office.get(`/history?recordType=entry&recordId=${id}`);
    expect(
      lines.map(({ outcome, newValue, memberName }) => [outcome, newValue, memberName]),
    ).toEqual([
      ['applied', '1', 'Olive Owens'],
      ['not_chosen', '2', 'Tess Turner'],
      ['held', '2', 'Tess Turner'],
      ['applied', '1', 'Oscar Field'],
    ]);
  });

  test('a bad record holds back only itself and its new children', async () => {
    const { site, entryId, items, visit } = await planJob(firm);
    const [requestId, partId] = [randomUUID(), randomUUID()];
    const answer = await wireDevice(technician).sync([
      ...changesOf('part', partId, { requestId, name: 'Fan' }),
      ...changesOf('request', requestId, { siteId: site.id, title: ' ' }),
      ...changesOf('entry', entryId(items.reading), { value: 'warm' }),
      ...changesOf('entry', entryId(items.text), { value: 'nul\0' }),
      ...changesOf('entry', entryId(items.check), { value: 'pass' }),
      ...changesOf('finding', 'not-an-id', { visitId: visit.id }),
      ...changesOf('constructor', randomUUID(), { name: 'x' }),
      ...changesOf(
        'site',
        site.id,
        { notes: 'Key at desk', name: 'Mine', ['__proto__']: 1 },
        site.revs,
      ),
    ]);
    expect(answer.applied.map(({ field }) => field)).toEqual(['value', 'notes']);
    expect(codesOf(answer)).toEqual([
      ...['parent_rejected', 'parent_rejected', 'invalid', 'invalid', 'invalid', 'invalid'],
      ...['invalid', 'invalid', 'forbidden', 'invalid'],
    ]);
  });

  test("another workspace's records can be neither written nor read", async () => {
    const { entryId, items, scope, visit, site } = await planJob(firm);
    const stranger = (await server.createFirm()).owner;
    const answer = await wireDevice(stranger).sync(
      [
        ...changesOf('entry', entryId(items.check), { value: 'fail' }),
        ...changesOf('site', site.id, { name: 'Taken' }, site.revs),
      ],
      { [scope]: null, [`site:${site.id}`]: null },
    );
    expect(codesOf(answer)).toEqual(['not_found', 'not_found']);
    expect(answer).toMatchObject({ copies: [], gone: [scope, `site:${site.id}`] });
    for (const path of [`/visits/download?ids=${visit.id}`, `/history?visitId=${visit.id}`]) {
      expect((await stranger.send('GET', path)).status).toBe(404);
    }
    expect((await stranger.send('POST', '/equipment', { siteId: site.id })).status).toBe(404);
  });
});

describe('work found on site', () => {
  test('a technician adds a unit, a request, their own visit and a part in one batch', async () => {
    const { site, version, items, visit } = await planJob(firm);
    const [unitId, requestId, visitId] = [randomUUID(), randomUUID(), randomUUID()];
    const plan = {
      requestId,
      startAt: visit.startAt,
      endAt: visit.endAt,
      templateVersionId: version.id,
    };
    const answer = await wireDevice(technician).sync([
      ...changesOf('entry', `${visitId}:${unitId}:${items.check.id}`, { value: 'fail' }),
      ...changesOf('part', randomUUID(), { requestId, name: 'Seal', blocking: true }),
      ...changesOf('visit', visitId, { ...plan, technicianId: technician.id }),
      ...changesOf('request', requestId, {
        siteId: site.id,
        title: 'Leak',
        equipmentIds: [unitId],
      }),
      ...changesOf('equipment', unitId, { siteId: site.id }),
      ...changesOf('visit', randomUUID(), { ...plan, technicianId: office.id }),
    ]);
    expect(new Set(codesOf(answer))).toEqual(new Set(['forbidden']));
    expect(await office.get(`/visits/${visitId}`)).toMatchObject({
      equipmentIds: [unitId],
      status: 'in_progress',
      labels: { technicianId: 'Tess Turner', siteId: 'Dock Street', customerId: 'Harbour Foods' },
    });
    expect((await office.get(`/requests/${requestId}`)).status).toBe('waiting_parts');
  });

  test.each([
    ['cancelled', () => ({ cancelReason: 'Customer rang' })],
    ['reassigned', () => ({ technicianId: owner.id })],
  ])('work for a visit since %s is accepted and flagged', async (_, valuesOf) => {
    const { visit, entryId, items } = await planJob(firm);
    await office.patch(`/visits/${visit.id}`, { values: valuesOf(), baseRevs: visit.revs });
    const changes = changesOf('entry', entryId(items.check), { value: 'pass' });
    expect((await wireDevice(technician).sync(changes)).applied).toHaveLength(1);
    expect((await office.get(`/visits/${visit.id}`)).lateWorkAt).not.toBeNull();
  });
});

describe('the office routes', () => {
  test('a stale edit is refused whole, with what the review needs', async () => {
    const { id, revs } = await office.post('/customers', { name: 'First' });
    await owner.patch(`/customers/${id}`, { values: { name: 'Second' }, baseRevs: revs });
    const stale = { values: { name: 'Third', phone: '123' }, baseRevs: revs };
    const { status, body } = await office.send('PATCH', `/customers/${id}`, stale);
    expect(status).toBe(409);
    expect(body.conflicts).toMatchObject([
      { field: 'name', baseValue: 'First', serverValue: 'Second', serverBy: owner.id },
    ]);
    expect(await office.get(`/customers/${id}`)).toMatchObject({ name: 'Second', phone: null });
  });

  test('every bad field is named at once', async () => {
    const { status, body } = await office.send('POST', '/customers', { name: '', email: 'x' });
    expect(status).toBe(400);
    expect(body.fields).toEqual({
      name: 'Name is required.',
      email: 'Enter an address such as name@example.com.',
    });
    expect((await office.send('POST', '/customers', {})).body.fields).toHaveProperty('name');
  });

  test('posting a record again with its id makes no second one', async () => {
    const customer = { id: randomUUID(), name: 'Only once' };
    await Promise.all([office.post('/customers', customer), office.post('/customers', customer)]);
    expect((await office.get('/customers?name=Only once')).items).toHaveLength(1);
  });

  test('lists page, filter and match without case or accents', async () => {
    const { office: clerk } = await server.createFirm();
    const names = ['Åland', 'berg', 'Łódź 100%', 'Zeta', 'Zeta'];
    for (const name of [...names].reverse()) await clerk.post('/customers', { name });
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await clerk.get(`/customers?limit=2${cursor && `&cursor=${cursor}`}`);
      seen.push(...page.items.map(({ name }) => name));
      cursor = page.next;
    }
    expect(seen).toEqual(names);
    expect((await clerk.get('/customers?q=LODZ')).items).toHaveLength(1);
    expect((await clerk.get('/customers?q=%25')).items).toHaveLength(1);
    for (const query of ['cursor=x', 'nothing=1', 'createdBy=x', 'limit=501']) {
      expect((await clerk.send('GET', `/customers?${query}`)).status).toBe(400);
    }
  });

  test('a request cannot be closed past its blockers by any route', async () => {
    const { request, visit } = await planJob(firm);
    const close = { values: { status: 'closed' }, baseRevs: request.revs };
    for (const answer of [
      await office.send('POST', `/requests/${request.id}/close`),
      await office.send('PATCH', `/requests/${request.id}`, close),
    ]) {
      expect(answer).toMatchObject({ status: 409, body: { blockers: [{ id: visit.id }] } });
    }
    const bySync = changesOf('request', request.id, close.values, request.revs);
    expect(codesOf(await wireDevice(office).sync(bySync))).toEqual(['request_blocked']);

    await office.patch(`/visits/${visit.id}`, { values: { cancelReason: 'Not needed' } });
    expect((await office.post(`/requests/${request.id}/close`)).status).toBe('closed');
  });

  test('a visit past the entry limit is refused when it is planned', async () => {
    const job = await planJob(firm, { unitCount: 11 });
    const items = Array.from({ length: 500 }, (_, n) => ({ label: `Item ${n}`, kind: 'check' }));
    const { versions } = await office.post('/templates', { name: 'Long', items });
    await expect(job.planVisit({ templateVersionId: versions[0].id })).rejects.toThrow('5,000');
  });

  test('editing a template makes the next version, and items keep their ids', async () => {
    const { template, items, visit } = await planJob(firm);
    const { versions } = await office.post(`/templates/${template.id}/versions`, {
      name: 'Shorter',
      items: [items.reading, { label: 'New', kind: 'check' }],
    });
    expect(versions.map(({ version, items }) => [version, items.length])).toEqual([
      [1, 3],
      [2, 2],
    ]);
    expect(versions[1].items[0].id).toBe(items.reading.id);
    expect((await office.get(`/visits/${visit.id}`)).templateVersionId).toBe(versions[0].id);
  });
});

describe('what a technician may not undo', () => {
  test("a visit's planned units stay, while one found on site can be added", async () => {
    const { visit, site } = await planJob(firm);
    const found = await technician.post('/equipment', { siteId: site.id });
    const setUnits = (equipmentIds) =>
      technician.send('PATCH', `/visits/${visit.id}`, { values: { equipmentIds } });
    expect((await setUnits([found.id])).status).toBe(403);
    expect((await setUnits([...visit.equipmentIds, found.id])).status).toBe(200);
  });

  test("the office's photo of a site stays, while their own can go", async () => {
    const { site } = await planJob(firm);
    const photo = { ownerType: 'site', ownerId: site.id, fileKey: 'a'.repeat(64) };
    const remove = ({ id, revs }) =>
      technician.send('PATCH', `/photos/${id}`, { values: { fileKey: null }, baseRevs: revs });
    expect((await remove(await office.post('/photos', photo))).status).toBe(403);
    expect((await remove(await technician.post('/photos', photo))).status).toBe(200);
  });
});

test("nonsense in a device's clock does not hold up its work", async () => {
  const { entryId, items } = await planJob(firm);
  const [change] = changesOf('entry', entryId(items.check), { value: 'pass' });
  const answer = await wireDevice(technician).sync([{ ...change, editedAt: 0 }]);
  expect(answer.applied).toHaveLength(1);
});

test("founding a firm after removal leaves the former firm's devices shut out", async () => {
  const leaver = await firm.addMember('technician');
  await owner.delete(`/members/${leaver.id}`);
  const { token } = await server.client().post('/auth/signin', leaver);
  const founder = server.client(token);
  await founder.post('/workspaces', { name: 'Own firm', currency: 'EUR', timeZone: 'UTC' });
  expect((await founder.get('/me')).member.role).toBe('owner');
  expect(await leaver.send('GET', '/me')).toMatchObject({
    status: 403,
    body: { code: 'member_removed' },
  });
});

test('a UUID in capitals names the same record and scope', async () => {
  const { visit, scope } = await planJob(firm);
  const id = randomUUID();
  const finding = { visitId: visit.id.toUpperCase(), text: 'Ice on the coil' };
  const answer = await wireDevice(technician).sync(
    changesOf('finding', id.toUpperCase(), finding),
    {
      [`visit:${finding.visitId}`]: null,
    },
  );
  expect(answer).toMatchObject({ rejected: [], gone: [], copies: [{ scope }] });
  expect(await office.get(`/findings/${id}`)).toMatchObject({ text: finding.text });
});
