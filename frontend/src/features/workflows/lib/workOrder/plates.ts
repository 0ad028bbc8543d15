import type { Bounds, Geometry, GeoObject } from '@standbook/domain';

import {
  formatPosition,
  renderMapPlate,
  type Html,
  type PdfContext,
} from '../../../../pdf';
import type { WorkSite } from './loadWorkSite';
import { getCommonBounds, rankRescuePoints } from './siteQueries';

const OVERVIEW_MAX_ZOOM = 15;
/** A rescue point further away would shrink the work area to a dot on the overview. */
const MAX_LANDMARK_DISTANCE_M = 3000;

/** With more targets, the overview shows where the detail plates lie instead of each target's number. */
const MAX_LABELLED_TARGET_COUNT = 30;

function toRectangle([west, south, east, north]: Bounds): Geometry {
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

type GetTargetText = (target: GeoObject) => string;

function renderOverview(
  context: PdfContext,
  site: WorkSite,
  getTargetText: GetTargetText,
): Promise<Html> {
  const t = context.i18n.getFixedT(null, 'workflows', 'order');
  const targets = site.targets.objects;
  const landmarks = rankRescuePoints(site.rescueMarkers, targets)
    .slice(0, 1)
    .filter(({ distanceM }) => distanceM <= MAX_LANDMARK_DISTANCE_M)
    .map(({ marker }) => marker);
  const hasFrames =
    targets.length > MAX_LABELLED_TARGET_COUNT && site.plateGroups.length > 1;
  const frames = site.plateGroups.map((group, index) => ({
    text: t('detailPlate', { number: index + 1 }),
    geometry: toRectangle(getCommonBounds(group)),
  }));
  return renderMapPlate(context, {
    heading: t('overviewPlate'),
    targets,
    targetLabel: t('workArea'),
    getTargetText,
    landmarks,
    frames: hasFrames ? frames : undefined,
    maxZoom: OVERVIEW_MAX_ZOOM,
  });
}

/** The overview, then one plate for each group. `site` must have a target. */
export async function renderPlates(
  context: PdfContext,
  site: WorkSite,
): Promise<Html[]> {
  const t = context.i18n.getFixedT(null, 'workflows', 'order');
  const targets = site.targets.objects;
  const numbersById = new Map(
    targets.map(({ id }, index) => [id, String(index + 1)]),
  );
  const getTargetText: GetTargetText = ({ id, name }) =>
    (targets.length > 1 && numbersById.get(id)) || name;
  const plates = [await renderOverview(context, site, getTargetText)];

  for (const [index, group] of site.plateGroups.entries()) {
    context.reportProgress((index + 1) / (site.plateGroups.length + 1));
    const [rescuePoint] = rankRescuePoints(site.rescueMarkers, group);
    const note =
      rescuePoint &&
      `${t('nearestRescuePoint')}: ${rescuePoint.marker.name} (${formatPosition(context, rescuePoint.position)})`;
    plates.push(
      await renderMapPlate(context, {
        heading: t('detailPlate', { number: index + 1 }),
        note,
        targets,
        focus: group,
        targetLabel: t('workArea'),
        getTargetText,
      }),
    );
  }
  return plates;
}
