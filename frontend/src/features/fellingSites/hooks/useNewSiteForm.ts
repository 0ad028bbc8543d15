import {
  dateSchema,
  isTaxNoticeMissing,
  LIMITS,
  nameSchema,
  type Calamity,
  type GeoObject,
  type SitePlan,
} from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUnsavedChangesGuard, useZodForm } from '../../../components';
import { getToday } from '../../../locales';
import { useServices } from '../../../platform';
import { selectionCleared, useAppDispatch, useCommit } from '../../../store';
import { createFieldUpdate, type DocumentEdit } from '../../../sync';

interface SiteFormValues {
  name: string;
  taxNoticeDate: string | null;
}

interface NewSiteForm {
  control: Control<SiteFormValues>;
  /** The unsaved site, for drawing it. */
  preview: GeoObject;
  /** The calamities that take the form's `taxNoticeDate`. */
  unreportedCalamities: Calamity[];
  isSaving: boolean;
  submit: () => Promise<void>;
}

function createTaxNoticeEdit(
  calamity: Calamity,
  taxNoticeDate: string,
): DocumentEdit {
  const attrs = { ...calamity.attrs, taxNoticeDate };
  return createFieldUpdate(calamity, { ...calamity, attrs });
}

export function useNewSiteForm({
  sources,
  geometry,
  parentId,
}: SitePlan): NewSiteForm {
  const { t } = useTranslation('fellingSites');
  const router = useRouter();
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const { crypto } = useServices();
  const [id] = useState(() => crypto.createUuid());
  const [firstSource] = sources;
  const unreportedCalamities = sources.filter(isTaxNoticeMissing);
  const schema = z.object({
    name: nameSchema,
    taxNoticeDate: dateSchema
      .refine((date) => date <= getToday(), t('taxNotice.futureDate'))
      .nullable(),
  });
  const suggestedName = t('create.suggestedName', { name: firstSource.name });
  const { control, handleSubmit, formState } = useZodForm(schema, {
    name: suggestedName.slice(0, LIMITS.nameLength),
    taxNoticeDate: null,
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

  async function saveSite({
    name,
    taxNoticeDate,
  }: SiteFormValues): Promise<void> {
    const taxNoticeEdits = taxNoticeDate
      ? unreportedCalamities.map((calamity) =>
          createTaxNoticeEdit(calamity, taxNoticeDate),
        )
      : [];
    const result = await commit([{ ...site, name }, ...taxNoticeEdits], {
      successMessage: t('create.created'),
    });
    if (!result.ok) return;
    allowLeaving();
    dispatch(selectionCleared());
    router.replace(`/objects/${id}`);
  }

  return {
    control,
    preview: { ...firstSource, ...site },
    unreportedCalamities,
    isSaving: formState.isSubmitting,
    submit: handleSubmit(saveSite),
  };
}
