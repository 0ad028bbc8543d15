import { useIsFocused, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  showToast,
  useAndroidBack,
  type SheetAction,
} from '../../../components';
import {
  hasUnsavedDrawing,
  objectsSelected,
  useAppDispatch,
} from '../../../store';
import { createNextDraft } from '../lib/saveForm';
import type { DraftControls } from './useDraft';
import type { SavedObject } from './useSaveObject';

interface LeaveDrawing {
  isConfirming: boolean;
  /** The answers to the question that leaving an unsaved drawing raises. */
  choices: SheetAction[];
  requestLeave: () => void;
  cancelLeave: () => void;
  leaveAfterSave: (object: SavedObject) => void;
  continueAfterSave: (object: SavedObject) => void;
}

/** Any other way of leaving, such as a swipe back, keeps the draft. */
export function useLeaveDrawing({
  draft,
  updateDraft,
  clearDraft,
}: DraftControls): LeaveDrawing {
  const { t } = useTranslation('drawing');
  const router = useRouter();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function leaveScreen(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }

  function discardAndLeave(): void {
    clearDraft();
    leaveScreen();
  }

  function requestLeave(): void {
    if (hasUnsavedDrawing(draft)) setIsConfirming(true);
    else discardAndLeave();
  }

  function showSavedToast({ id, name }: SavedObject): void {
    const addDetails = {
      label: t('save.addDetails'),
      onPress: () => router.push(`/objects/${id}/edit`),
    };
    showToast({
      message: t('save.saved', { name }),
      action: draft.objectId ? undefined : addDetails,
    });
  }

  function leaveAfterSave(object: SavedObject): void {
    dispatch(objectsSelected([object.id]));
    discardAndLeave();
    showSavedToast(object);
  }

  function continueAfterSave(object: SavedObject): void {
    updateDraft(createNextDraft);
    showSavedToast(object);
  }

  useAndroidBack(requestLeave, useIsFocused());

  return {
    isConfirming,
    choices: [
      {
        label: t('draft.keep'),
        description: t('draft.keepHint'),
        icon: 'bookmark-outline',
        onPress: leaveScreen,
      },
      {
        label: t('draft.discard'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: discardAndLeave,
      },
    ],
    requestLeave,
    cancelLeave: () => setIsConfirming(false),
    leaveAfterSave,
    continueAfterSave,
  };
}
