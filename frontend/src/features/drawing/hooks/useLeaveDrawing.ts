import { useRouter } from 'expo-router';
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
import type { DraftControls } from './useDraft';

interface LeaveDrawing {
  isAsking: boolean;
  /** The answers to the question that leaving an unsaved drawing raises. */
  choices: SheetAction[];
  requestLeave: () => void;
  cancelLeave: () => void;
  leaveAfterSave: (object: { id: string; name: string }) => void;
}

/** Any other way of leaving, such as a swipe back, keeps the draft. */
export function useLeaveDrawing({
  draft,
  clearDraft,
}: DraftControls): LeaveDrawing {
  const { t } = useTranslation('drawing');
  const router = useRouter();
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);

  function leaveScreen(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }

  function discardAndLeave(): void {
    clearDraft();
    leaveScreen();
  }

  function requestLeave(): void {
    if (hasUnsavedDrawing(draft)) setIsAsking(true);
    else discardAndLeave();
  }

  function leaveAfterSave({ id, name }: { id: string; name: string }): void {
    const addDetails = {
      label: t('save.addDetails'),
      onPress: () => router.push(`/objects/${id}/edit`),
    };
    dispatch(objectsSelected([id]));
    discardAndLeave();
    showToast({
      message: t('save.saved', { name }),
      action: draft.objectId ? undefined : addDetails,
    });
  }

  useAndroidBack(requestLeave);

  return {
    isAsking,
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
    cancelLeave: () => setIsAsking(false),
    leaveAfterSave,
  };
}
