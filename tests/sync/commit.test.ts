import {
  createFieldUpdate,
  listPendingItems,
} from '@standbook/frontend/src/sync';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { setUpSyncFixture } from './support/fixture';

const fixture = setUpSyncFixture();

describe('committing a change set', () => {
  it('chains offline edits by using the change set id as the revision', async () => {
    const device = await fixture.openDevice();
    const stand = fixture.buildDraft();

    const [creation] = await device.commit([stand]);
    const [edit] = await device.updateDocument(stand.id, { name: '12 b' });

    const [firstItem] = await device.read(listPendingItems);
    expect(creation?.next.rev).toBe(firstItem?.id);
    expect(edit?.baseRev).toBe(firstItem?.id);
  });

  it('writes nothing when the role forbids one of the documents', async () => {
    const device = await fixture.openMemberDevice('fieldWorker');

    const commit = device.commit([
      fixture.buildDraft({ type: 'calamity' }),
      fixture.buildDraft({ type: 'stand' }),
    ]);

    await expect(commit).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
    expect(await device.listObjectNames(fixture.company.regionId)).toEqual([]);
  });

  it.each(['documents', 'change_sets', 'revisions', 'scopes'])(
    'keeps neither object nor queue entry when interrupted while writing %s',
    async (table) => {
      const device = await fixture.openDevice();
      const stand = fixture.buildDraft();
      await device.database.write((transaction) =>
        transaction.run(
          sql.raw(
            `CREATE TEMP TRIGGER interrupt BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'interrupted'); END`,
          ),
        ),
      );

      await expect(device.commit([stand])).rejects.toThrow('interrupted');
      await device.restart();

      expect(await device.getObject(stand.id)).toBeNull();
      expect(await device.read(listPendingItems)).toEqual([]);
    },
  );

  it('reports a full disk and shows nothing as saved', async () => {
    const device = await fixture.openDevice();
    await device.read((reader) => reader.run(sql`PRAGMA max_page_count = 1`));

    const commit = device.commit(fixture.buildTreeDrafts(200));

    await expect(commit).rejects.toMatchObject({ code: 'STORAGE_FULL' });
    expect(await device.listObjectNames(fixture.company.regionId)).toEqual([]);
    expect(await device.read(listPendingItems)).toEqual([]);
  });

  it('splits a bulk action into change sets of 500 documents', async () => {
    const device = await fixture.openDevice();

    await device.commit(fixture.buildTreeDrafts(501));

    const items = await device.read(listPendingItems);
    expect(items.map(({ documentCount }) => documentCount)).toEqual([500, 1]);
  });

  it('saves no part of a bulk action whose last document is invalid', async () => {
    const device = await fixture.openDevice();

    const commit = device.commit([
      ...fixture.buildTreeDrafts(500),
      fixture.buildDraft({ name: '' }),
    ]);

    await expect(commit).rejects.toMatchObject({ code: 'VALIDATION_FAILED' });
    expect(await device.read(listPendingItems)).toEqual([]);
  });

  it('keeps a field that a colleague changed while the form was open', async () => {
    const [stand] = await fixture.company.addObjects([{ name: '12 a' }]);
    const device = await fixture.openDevice();
    await fixture.company.push([{ ...stand, attrs: { notes: 'Windthrow' } }]);
    await device.sync();

    await device.commit([createFieldUpdate(stand, { ...stand, name: '12 b' })]);

    expect(await device.getObject(stand.id)).toMatchObject({
      name: '12 b',
      attrs: { notes: 'Windthrow' },
    });
  });

  it('syncs a region that was created and filled offline', async () => {
    const device = await fixture.openDevice();
    const { operationId } = fixture.company;
    const regionId = randomUUID();
    await device.commit([
      { entity: 'region', id: regionId, operationId, name: 'South range' },
    ]);
    await device.commit([fixture.buildDraft({ regionId, name: '1 a' })]);

    const status = await device.sync();

    const secondDevice = await fixture.openDevice();
    expect(status.kind).toBe('synced');
    expect(await secondDevice.listObjectNames(regionId)).toEqual(['1 a']);
  });
});
