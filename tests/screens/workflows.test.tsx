import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { fillField, pressButton, setUpApp } from './support';

const app = setUpApp();

/** Returns the path of the new workflow's page. */
async function addWorkflow(): Promise<string> {
  const { company } = app;
  const [stand] = await company.addObjects([{ name: '12 a' }]);
  const id = randomUUID();
  await company.push([
    {
      entity: 'workflow',
      id,
      regionId: company.regionId,
      type: 'thinning',
      mode: 'individual',
      objectIds: [stand.id],
    },
  ]);
  return `/workflows/${id}`;
}

it('shares nothing after the PDF export is cancelled', async () => {
  const { services } = await app.openDevice(app.company.administrator, {
    path: await addWorkflow(),
  });
  let finishPrinting: ((bytes: Uint8Array) => void) | undefined;
  services.printer.printToPdf = () =>
    new Promise((resolve) => {
      finishPrinting = resolve;
    });
  await pressButton('Export PDF');
  await waitFor(() => expect(finishPrinting).toBeDefined());

  await pressButton('Cancel');
  await act(async () => finishPrinting?.(Uint8Array.of(1)));

  expect(screen.queryByText('Creating the PDF')).toBeNull();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

it('lets a field worker edit the notes but not the type', async () => {
  await app.openDevice(await app.company.addMember('fieldWorker'), {
    path: await addWorkflow(),
  });
  await pressButton('More actions');
  await pressButton('Edit');

  await fillField('Notes', 'Two trees left');
  expect(screen.queryByRole('radio', { name: 'Planting' })).toBeNull();
  await pressButton('Save');

  await waitFor(async () =>
    expect(await app.company.pullDocuments('workflow')).toMatchObject([
      { notes: 'Two trees left' },
    ]),
  );
});

it('restores a deleted workflow with Undo', async () => {
  await app.openDevice(app.company.administrator, {
    path: await addWorkflow(),
  });
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete Thinning?');
  await pressButton('Delete');
  await screen.findByText('Workflow deleted');

  await pressButton('Undo');

  await waitFor(async () =>
    expect(await app.company.pullDocuments('workflow')).toMatchObject([
      { deleted: false },
    ]),
  );
});
