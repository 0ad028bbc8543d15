import type { WorkflowStatus, WorkflowType } from '@standbook/domain';

import type { IconName } from '../Icon';
import type { Tone } from '../tones';

export const WORKFLOW_ICONS: Record<WorkflowType, IconName> = {
  thinning: 'mci:forest-outline',
  planting: 'mci:sprout-outline',
  timberHarvest: 'mci:axe',
  salvageLogging: 'mci:bug-outline',
  sitePreparation: 'mci:shovel',
  replanting: 'mci:seed-outline',
  weeding: 'mci:grass',
  precommercialThinning: 'mci:hand-saw',
  pruning: 'mci:content-cut',
  forestProtection: 'mci:fence',
  roadMaintenance: 'mci:road-variant',
  safetyInspection: 'mci:shield-check-outline',
  boundaryCheck: 'mci:rhombus-outline',
  survey: 'mci:tape-measure',
  huntingMaintenance: 'mci:binoculars',
};

export const STATUS_TONES: Record<WorkflowStatus, Tone> = {
  planned: 'neutral',
  inProgress: 'info',
  done: 'success',
  cancelled: 'neutral',
};
