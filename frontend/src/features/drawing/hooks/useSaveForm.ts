import type { ObjectType } from '@standbook/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useZodForm } from '../../../components';
import type { ObjectDetails } from '../../../store';
import {
  createSaveFormSchema,
  getDraftDetails,
  type SaveFormValues,
} from '../lib/saveForm';
import type { DraftControls } from './useDraft';

/** Copies each entry into the draft, so that it survives the sheet and a restart. */
export function useSaveForm(
  { draft, updateDraft }: DraftControls,
  defaultDetails: ObjectDetails,
  suggestName: (type: ObjectType) => string,
): UseFormReturn<SaveFormValues> {
  const details = getDraftDetails(draft) ?? defaultDetails;
  const [initialValues] = useState({
    ...details,
    name: draft.name ?? suggestName(details.type),
  });
  const form = useZodForm(createSaveFormSchema(details.type), initialValues);

  // The objects may be counted only after the sheet has opened.
  const suggestedName = draft.name === null ? suggestName(details.type) : null;
  useEffect(() => {
    if (suggestedName !== null) form.setValue('name', suggestedName);
  }, [form, suggestedName]);

  function applyType(type: ObjectType): void {
    // Types share attribute keys, such as `kind`, with different vocabularies.
    form.reset({
      ...form.getValues(),
      name: draft.name ?? suggestName(type),
      attrs: {},
    });
  }

  const handleFieldChange = useEffectEvent((field: string) => {
    const selectedType = form.getValues('type');
    if (field === 'type' && selectedType !== details.type)
      applyType(selectedType);

    const { name, type, activeForest, attrs } = form.getValues();
    updateDraft(() => ({
      name: name === suggestName(type) ? null : name,
      // The store freezes what it holds, while the form mutates its values.
      details: { type, activeForest, attrs: { ...attrs } },
    }));
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          // Submitting notifies too, without a name, after the draft has been cleared.
          if (name) handleFieldChange(name);
        },
      }),
    [form],
  );

  return form;
}
