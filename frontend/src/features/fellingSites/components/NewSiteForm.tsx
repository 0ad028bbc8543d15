import { LIMITS, measureGeometry, nameSchema } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Card,
  MiniMap,
  Notice,
  ObjectRow,
  Screen,
  TextField,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import type { SitePlan } from '../../../database';
import { useFormat } from '../../../locales';
import { useServices } from '../../../platform';
import { selectionCleared, useAppDispatch, useCommit } from '../../../store';
import { TaxNoticeReminder } from './TaxNoticeReminder';

const siteFormSchema = z.object({ name: nameSchema });

interface NewSiteFormProps {
  plan: SitePlan;
  /** The selected objects that cannot be part of a felling site. */
  skippedCount: number;
}

export function NewSiteForm({
  plan: { sources, geometry, parentId },
  skippedCount,
}: NewSiteFormProps): ReactElement {
  const { t } = useTranslation('fellingSites');
  const format = useFormat();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const { crypto } = useServices();
  const [id] = useState(() => crypto.createUuid());
  const [firstSource] = sources;
  const suggestedName = t('create.suggestedName', { name: firstSource.name });
  const { control, handleSubmit, formState } = useZodForm(siteFormSchema, {
    name: suggestedName.slice(0, LIMITS.nameLength),
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const site = {
    entity: 'geoObject',
    type: 'fellingSite',
    id,
    regionId: firstSource.regionId,
    geometry,
    parentId,
    attrs: {},
  } as const;

  const submit = handleSubmit(async ({ name }) => {
    const result = await commit([{ ...site, name }], {
      successMessage: t('create.created'),
    });
    if (!result.ok) return;
    allowLeaving();
    dispatch(selectionCleared());
    router.replace(`/objects/${id}`);
  });

  return (
    <Screen
      title={t('create.title')}
      subtitle={format.hectares(measureGeometry(geometry).areaHa)}
      leading="close"
      footer={
        <Button
          icon="mci:axe"
          label={t('create.action')}
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <MiniMap object={{ ...firstSource, ...site }} />
      <TaxNoticeReminder sources={sources} />
      <TextField control={control} name="name" label={t('create.name')} />
      <Card variant="list" label={t('create.sources')}>
        {sources.map((source) => (
          <ObjectRow
            key={source.id}
            object={source}
            onPress={() => router.push(`/objects/${source.id}`)}
          />
        ))}
      </Card>
      {skippedCount > 0 && (
        <Notice
          tone="info"
          message={t('create.skipped', { count: skippedCount })}
        />
      )}
    </Screen>
  );
}
