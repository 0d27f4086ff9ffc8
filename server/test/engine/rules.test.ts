import { describe, expect, test } from 'vitest';
import { hasChanges, losingAnswers, offline, REFUSED, type Call } from '../support/device';
import { changesOf, wireDevice } from '../support/job';
import { DAY, serverForFile } from '../support/server';
import { sceneOn } from './scene';

// `npm run mutations` disables each of these rules, and finds its test by name.
const server = await serverForFile();

describe('deciding', () => {
  test("a device's own earlier edit never raises a conflict", async () => {
    const { phone, reading, stored, heldValues } = await sceneOn(server);
    await phone.type(reading, '5');
    await phone.sync(losingAnswers);
    await phone.type(reading, '6');
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['6', []]);
  });

  test('a repeated batch gets its first outcome and fresh copies', async () => {
    const { phone, reading, officeTypes, stored, heldValues } = await sceneOn(server);
    await phone.type(reading, '5');
    await phone.sync(losingAnswers);
    await officeTypes('7');
    expect(await phone.sync()).toBeNull();
    expect([await stored(), phone.shown(reading), await heldValues()]).toEqual(['7', '7', []]);
  });

  test("choosing the server's value is a change that closes the conflict", async () => {
    const { laptop, phone, reading, disagree, heldValues } = await sceneOn(server);
    await disagree();
    await laptop.engine.resolve(laptop.engine.view.conflicts()[0], '1');
    await laptop.sync();
    await phone.sync();
    expect([await heldValues(), phone.shown(reading)]).toEqual([[], '1']);
  });

  test("a resolution is based on the server's value that was shown", async () => {
    const { phone, disagree, stored, heldValues } = await sceneOn(server);
    await disagree();
    await phone.engine.resolve(phone.engine.view.conflicts()[0], '2');
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['2', []]);
  });

  test('a resolution leaves open a conflict whose held value has changed', async () => {
    const { laptop, phone, reading, disagree, heldValues } = await sceneOn(server);
    await disagree();
    await laptop.engine.resolve(laptop.engine.view.conflicts()[0], '1');
    await phone.type(reading, '3');
    await phone.sync();
    await laptop.sync();
    expect(await heldValues()).toEqual(['3']);
  });

  test("a resolver gets a new conflict when the server's value has moved again", async () => {
    const { phone, disagree, officeTypes, stored, heldValues } = await sceneOn(server);
    await disagree();
    await phone.engine.resolve(phone.engine.view.conflicts()[0], '2');
    await officeTypes('9');
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['9', ['2']]);
  });

  test('a value changed and changed back still reaches the device', async () => {
    const { phone, reading, officeTypes, stored, heldValues } = await sceneOn(server);
    await officeTypes('1');
    await phone.sync();
    await officeTypes('2');
    await officeTypes('1');
    await phone.sync();
    await phone.type(reading, '3');
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['3', []]);
  });
});

describe('editing', () => {
  test('a held value is shown from the copies, never from an old answer', async () => {
    const { laptop, phone, reading, officeTypes } = await sceneOn(server);
    await phone.type(reading, '2');
    await officeTypes('1');
    await phone.sync(losingAnswers);
    await laptop.sync();
    await laptop.engine.resolve(laptop.engine.view.conflicts()[0], '1');
    await laptop.sync();
    await phone.sync();
    expect(phone.shown(reading)).toBe('1');
  });

  test('an edit is based on the value seen when it began', async () => {
    const { phone, reading, officeTypes, stored, heldValues } = await sceneOn(server);
    const form = phone.formOf('entry', reading);
    await officeTypes('1');
    await phone.sync();
    await form.save({ value: '2' });
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['1', ['2']]);
  });

  test('an edit over an unsent value that was not shown keeps both', async () => {
    const { phone, reading, stored, heldValues } = await sceneOn(server);
    await phone.type(reading, '1');
    const staleTab = phone.formOf('entry', reading);
    await phone.type(reading, '2');
    await staleTab.save({ value: '3' });
    await phone.type(reading, '34');
    await phone.relaunch();
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['2', ['34']]);
  });

  test('an edit over a sent value that was not shown keeps both', async () => {
    const { phone, reading, stored, heldValues } = await sceneOn(server);
    const staleTab = phone.formOf('entry', reading);
    await phone.type(reading, '2');
    await phone.sync();
    await staleTab.save({ value: '3' });
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['2', ['3']]);
  });

  test('an edit over a held value that was not shown leaves it held', async () => {
    const { phone, reading, disagree, stored, heldValues } = await sceneOn(server);
    const staleTab = phone.formOf('entry', reading);
    await disagree();
    await staleTab.save({ value: '3' });
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['1', ['2', '3']]);
  });

  test('a choice in a review leaves alone a later edit that it did not show', async () => {
    const { phone, reading, disagree, stored, heldValues } = await sceneOn(server);
    await disagree();
    const [conflict] = phone.engine.view.conflicts();
    await phone.type(reading, '3');
    await phone.engine.resolve(conflict, '1');
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['1', ['3']]);
  });

  test('an edit that makes a record never changes one that exists', async () => {
    const { phone, job, visitId, findings } = await sceneOn(server);
    const id = crypto.randomUUID();
    const newFinding = phone.formOf('finding', id, job.scope);
    await newFinding.save({ visitId, text: 'Worn seal' });
    await newFinding.save({ visitId, text: 'Worn seal' });
    await expect(newFinding.save({ visitId, text: 'Loose hinge' })).rejects.toThrow('already');
    await phone.sync();
    expect(await findings()).toEqual(['Worn seal']);
  });

  test("an edit over a held value takes that value's base", async () => {
    const { phone, reading, disagree, stored, heldValues } = await sceneOn(server);
    await disagree();
    expect(phone.shown(reading)).toBe('2');
    await phone.type(reading, '3');
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['1', ['3']]);
  });

  test("an edit over a pending value takes that value's base", async () => {
    const { phone, visitId, reading, officeTypes, stored, heldValues } = await sceneOn(server);
    await phone.type(reading, '2');
    await phone.sync(offline);
    await officeTypes('1');
    await phone.engine.download([visitId]);
    await phone.type(reading, '3');
    await phone.sync();
    expect([await stored(), await heldValues()]).toEqual(['1', ['3']]);
  });

  test('an edit after an unsent resolution still closes the conflict', async () => {
    const { laptop, reading, disagree, stored, heldValues } = await sceneOn(server);
    await disagree();
    await laptop.engine.resolve(laptop.engine.view.conflicts()[0], '1');
    await laptop.type(reading, '4');
    await laptop.sync();
    expect([await stored(), await heldValues()]).toEqual(['4', []]);
  });

  test("a new edit removes the field's rejected change", async () => {
    const { phone, reading, stored } = await sceneOn(server);
    await phone.type(reading, `1${REFUSED}`);
    await phone.sync();
    expect(phone.engine.status().rejectedChanges).toBe(1);
    await phone.type(reading, '5');
    await phone.sync();
    expect([await stored(), phone.engine.status().rejectedChanges]).toEqual(['5', 0]);
  });
});

describe('crashing', () => {
  test('a batch is frozen in one write', async () => {
    const { phone, reading, stored } = await sceneOn(server);
    await phone.type(reading, '5');
    phone.disk.writesLeft = 1;
    await phone.sync(offline);
    await phone.relaunch();
    await phone.sync();
    expect(await stored()).toBe('5');
  });

  test('an answer and its copies are stored in one write', async () => {
    const { phone, reading } = await sceneOn(server);
    await phone.type(reading, '5');
    await phone.sync((call) => call.deliver().finally(() => (phone.disk.writesLeft = 1)));
    await phone.relaunch();
    expect([phone.shown(reading), phone.engine.status().waitingChanges]).toEqual(['5', 0]);
  });

  test('a write that failed but was stored leaves no ghost behind', async () => {
    const { phone, reading, officeTypes } = await sceneOn(server);
    await phone.type(reading, '5');
    phone.disk.trouble = 'doubtful';
    await phone.sync();
    phone.disk.trouble = null;
    await phone.sync();
    await officeTypes('7');
    await phone.relaunch();
    await phone.sync();
    expect(phone.shown(reading)).toBe('7');
  });
});

describe('a restored server', () => {
  async function loseOneBatch() {
    const scene = await sceneOn(server);
    const backup = await scene.backUp();
    await scene.phone.type(scene.reading, '5');
    await scene.phone.sync();
    await backup.restore();
    return scene;
  }

  test('a sync with nothing to send still finds a gap', async () => {
    const { phone, stored } = await loseOneBatch();
    await phone.sync();
    expect(await stored()).toBe('5');
  });

  test('a download gives lost work back before it takes copies', async () => {
    const { phone, visitId, reading, stored } = await loseOneBatch();
    await phone.engine.download([visitId]);
    expect([phone.shown(reading), await stored()]).toEqual(['5', '5']);
  });

  test('a rejected change is left out of a repeat', async () => {
    const { phone, reading, visitId, backUp, findings } = await sceneOn(server);
    const backup = await backUp();
    await phone.type(reading, `1${REFUSED}`);
    await phone.note(visitId, 'Ice');
    await phone.sync();
    await phone.engine.discardRecord('entry', reading);
    await backup.restore();
    await phone.sync();
    expect([await findings(), phone.engine.status().rejectedChanges]).toEqual([['Ice'], 0]);
  });

  async function workOnLostVisit() {
    const { phone, job, backUp } = await sceneOn(server);
    const backup = await backUp();
    const { visit, scope, entryId } = await job.planVisit();
    await phone.engine.download([visit.id]);
    await phone.type(entryId(job.items.reading), '5');
    await phone.sync();
    await backup.restore();
    return { phone, scope };
  }

  test('a rejection during a repeat needs attention', async () => {
    const { phone, scope } = await workOnLostVisit();
    await phone.sync();
    expect(phone.engine.unsent().rejected).toMatchObject([{ value: '5', code: 'not_found' }]);
    expect(phone.engine.downloaded(scope)?.gone).toBe(true);
  });

  test('a late duplicate that a restored server rejects is told to its device', async () => {
    const { phone } = await workOnLostVisit();
    const late = await (phone.calls.find(hasChanges) as Call).deliver();
    expect(late.body.rejected).toHaveLength(1);
    await phone.sync();
    expect(phone.engine.unsent().rejected).toMatchObject([{ value: '5' }]);
  });

  test('a phone restored from before a repeat still hears of its rejections', async () => {
    const { phone, job, visitId, backUp } = await sceneOn(server);
    const backup = await backUp();
    const { visit } = await job.planVisit();
    for (const id of [visit.id, visitId]) {
      await phone.note(id, 'Ice');
      await phone.sync();
    }
    const old = phone.disk.copy();
    await backup.restore();
    await phone.sync();
    phone.disk = old;
    await phone.relaunch();
    await phone.sync();
    expect(phone.engine.unsent().rejected).toMatchObject([{ value: visit.id }, { value: 'Ice' }]);
  });

  test('when the missing batches are gone, the kept ones are still given back', async ({
    onTestFinished,
  }) => {
    onTestFinished(server.clock.reset);
    const { phone, visitId, backUp, findings } = await sceneOn(server);
    await phone.note(visitId, 'Before');
    await phone.sync();
    const backup = await backUp();
    await phone.note(visitId, 'Expired');
    await phone.sync();
    server.clock.advance(8 * DAY);
    await phone.note(visitId, 'Recent');
    await phone.sync();
    await backup.restore();
    expect(await phone.sync()).toBeNull();
    expect(await findings()).toEqual(['Before', 'Recent']);
  });

  test("typing goes on in a colleague's record that a restore has lost", async () => {
    const { phone, laptop, visitId, backUp, findings, heldValues } = await sceneOn(server);
    const backup = await backUp();
    const id = await laptop.note(visitId, 'Ice');
    await laptop.sync();
    await phone.sync();
    await backup.restore();
    const type = (text: string) => phone.write(`visit:${visitId}`, 'finding', { text }, id);
    await type('Ice on');
    await phone.sync();
    expect(phone.engine.unsent().rejected).toMatchObject([{ value: 'Ice on' }]);

    expect(await type('Ice on the coil').catch(String)).toBe(id);
    await expect(type('x'.repeat(20_001))).rejects.toThrow('20,000');
    await phone.sync();
    expect(phone.engine.unsent().rejected).toMatchObject([{ value: 'Ice on the coil' }]);

    await laptop.sync();
    await phone.engine.retryRecord('finding', id);
    await phone.sync();
    expect([await findings(), await heldValues()]).toEqual([['Ice'], ['Ice on the coil']]);
  });

  test('a restored server never issues a rev twice', async () => {
    const { firm, reading, backUp } = await sceneOn(server);
    const backup = await backUp();
    const send = (value: string, baseRevs = {}) =>
      wireDevice(firm.office).sync(changesOf('entry', reading, { value }, baseRevs));
    const [lost] = (await send('1')).applied;
    await backup.restore();
    await send('2');
    expect((await send('3', { value: lost.rev })).conflicts).toHaveLength(1);
  });
});
