import { supportMessageSchema, type SupportMessage } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useConfirm, useRunAction, useZodForm } from '../../../components';
import { useServices } from '../../../platform';
import {
  selectCompanyId,
  selectSupportDraft,
  supportDraftChanged,
  supportDraftCleared,
  useApiClient,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

interface SupportFormState {
  control: Control<SupportMessage, unknown, SupportMessage>;
  isSending: boolean;
  submit: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

/** Stores the draft on every change, so leaving the form needs no confirmation. */
export function useSupportForm(): SupportFormState {
  const { t } = useTranslation(['help', 'common']);
  const router = useRouter();
  const dispatch = useAppDispatch();
  const api = useApiClient();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { appVersion } = useServices();
  const companyId = useAppSelector(selectCompanyId);
  const draft = useAppSelector(selectSupportDraft);
  const { control, handleSubmit, formState } = useZodForm(
    supportMessageSchema,
    draft,
  );

  const [topic, message] = useWatch({ control, name: ['topic', 'message'] });

  useEffect(() => {
    dispatch(supportDraftChanged({ topic, message }));
  }, [dispatch, topic, message]);

  function closeForm(): void {
    dispatch(supportDraftCleared());
    router.dismissTo('/help');
  }

  const submit = handleSubmit(async (values) => {
    if (!companyId) return;
    const platform = `${Platform.OS} ${Platform.Version}`;
    const isSent = await runAction(
      () =>
        api.support.sendMessage(companyId, { ...values, appVersion, platform }),
      t('support.sent'),
    );
    if (isSent) closeForm();
  });

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('support.discardTitle'),
      message: t('support.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) closeForm();
  }

  return { control, isSending: formState.isSubmitting, submit, discardDraft };
}
