import type { Demo } from '../demo';
import { getRelativeDate } from '../demo-dates';
import { getPlot } from '../demo-estates';
import { locateInPlot } from './locations';

export async function seedCalamities({
  company,
  accounts,
}: Demo): Promise<void> {
  await company.addObjects(
    [
      {
        type: 'calamity',
        name: 'Beetle nest',
        geometry: locateInPlot(getPlot(5)),
        attrs: {
          cause: 'barkBeetle',
          state: 'marked',
          species: 'FI',
          detectionDate: getRelativeDate(-6),
          estimatedVolumeM3: 40,
          treeCount: 26,
          notes: 'Fresh bore dust on the south side. Marked in red.',
        },
      },
      {
        type: 'calamity',
        name: 'West slope windthrow',
        geometry: {
          type: 'Polygon',
          coordinates: [getPlot(6).createPatch([-0.3, 0.2], 0.55)],
        },
        attrs: {
          cause: 'windthrow',
          state: 'detected',
          species: 'FI',
          detectionDate: getRelativeDate(-2),
          estimatedVolumeM3: 320,
        },
      },
    ],
    accounts.fieldWorker,
  );
  await company.addObjects(
    [
      {
        type: 'calamity',
        name: 'Broken pine tops',
        geometry: locateInPlot(getPlot(22)),
        attrs: {
          cause: 'snowBreakage',
          state: 'processed',
          species: 'KI',
          detectionDate: getRelativeDate(-40),
          taxNoticeDate: getRelativeDate(-37),
          estimatedVolumeM3: 18,
        },
      },
    ],
    accounts.contractor,
  );
}
