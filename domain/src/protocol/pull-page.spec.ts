import { buildActor } from '../testing';
import { readPullPage, type PullPage } from './pull-page';

/** Reads a scope of two documents, of which the second read finds `bodies`. */
function readPage(bodies: string[]): Promise<PullPage> {
  const entries = [1, 2].map((sequence) => ({ sequence, sizeBytes: 2 }));
  return readPullPage(
    {
      listEntries: () => Promise.resolve(entries),
      listBodies: () => Promise.resolve(bodies),
    },
    { role: buildActor().role, position: { epoch: 'epoch', sequence: 2 } },
  );
}

it('ends with the page that holds every listed document', async () => {
  expect(await readPage(['{}', '{}'])).toMatchObject({ hasMore: false });
});

it('continues when a listed document was written again before its body was read', async () => {
  expect(await readPage(['{}'])).toMatchObject({ hasMore: true });
});
