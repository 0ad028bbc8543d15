import type { TFunction } from 'i18next';

import type { DrawingDraft } from '../../../store';
import { getExtraPathRole } from './sketchEdits';

type Translate = TFunction<'drawing'>;

interface InputState {
  isWaitingForGps: boolean;
  isWalking: boolean;
  hasSelection: boolean;
  hasHandles: boolean;
}

export function getDrawingTitle(draft: DrawingDraft, t: Translate): string {
  const role = getExtraPathRole(draft.sketch);
  if (role) return t(`title.${role}`);
  if (!draft.objectType) return t('title.measure');
  if (draft.objectId && draft.name) return draft.name;
  return t(`title.${draft.sketch.kind}`);
}

export function getDrawingHint(
  { sketch }: DrawingDraft,
  input: InputState,
  t: Translate,
): string {
  if (input.isWaitingForGps) return t('hint.waitingForGps');
  if (input.isWalking) return t('hint.walking');
  if (sketch.kind === 'point') {
    return t(sketch.paths[0]?.vertices[0] ? 'hint.placeAgain' : 'hint.place');
  }
  if (input.hasSelection) return t('hint.selected');
  if (sketch.activePathIndex === null) {
    return t(input.hasHandles ? 'hint.edit' : 'hint.zoomIn');
  }
  return t(getExtraPathRole(sketch) === 'hole' ? 'hint.hole' : 'hint.add');
}
