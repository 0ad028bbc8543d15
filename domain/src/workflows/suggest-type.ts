import type { DocumentReader } from '../changes';
import type { GeoObject } from '../documents';
import { listSiteDamage, needsSalvage } from '../felling-sites';
import type { WorkflowType } from '../vocabulary';

async function hasDamage(
  reader: DocumentReader,
  target: GeoObject,
): Promise<boolean> {
  return target.type === 'fellingSite'
    ? (await listSiteDamage(reader, target)).length > 0
    : needsSalvage(target);
}

/** Suggests salvage logging if each target is a calamity or a felling site with one. */
export async function suggestWorkflowType(
  reader: DocumentReader,
  targets: GeoObject[],
): Promise<WorkflowType | null> {
  for (const target of targets) {
    if (!(await hasDamage(reader, target))) return null;
  }
  return targets.length > 0 ? 'salvageLogging' : null;
}
