import type { HuntingFacilityKind } from '@standbook/domain';
import type { Demo } from '../demo';
import { getRelativeDate } from '../demo-dates';
import { getPlot, MEADOW_PLOT, POND_PLOT } from '../demo-estates';
import type { Plot } from '../estate/estate';
import { locateInPlot } from './locations';

const FACILITIES: { name: string; kind: HuntingFacilityKind; plot: Plot }[] = [
  { name: 'Meadow hide', kind: 'raisedHide', plot: MEADOW_PLOT },
  { name: 'Ridge hide', kind: 'raisedHide', plot: getPlot(11) },
  { name: 'Winter feeder', kind: 'feeding', plot: getPlot(19) },
  { name: 'Upper salt lick', kind: 'saltLick', plot: getPlot(25) },
  { name: 'Boar bait site', kind: 'baitSite', plot: getPlot(28) },
  { name: 'Pond camera', kind: 'wildlifeCamera', plot: POND_PLOT },
  { name: 'Raccoon box trap', kind: 'trap', plot: getPlot(33) },
];

export async function seedHuntingFacilities({
  company,
  accounts,
}: Demo): Promise<void> {
  await company.addObjects(
    FACILITIES.map(({ name, kind, plot }, index) => ({
      type: 'huntingFacility',
      name,
      geometry: locateInPlot(plot, [-0.5, 0.4]),
      attrs: { kind, inspectionDate: getRelativeDate(-30 - index * 21) },
    })),
    accounts.fieldWorker,
  );
}
