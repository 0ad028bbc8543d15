import {
  ownerSchema,
  sumDecimals,
  validateOwners,
  type Owner,
  type Parcel,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../locales';
import { useServices } from '../../platform';
import { useCommit } from '../../store';
import { createFieldUpdate } from '../../sync';
import { FormSheet, NumberField, TextField, useZodForm } from '../Form';

const formSchema = ownerSchema.pick({ name: true, share: true });

interface OwnerSheetProps {
  parcel: Parcel;
  /** Undefined adds an owner. */
  owner?: Owner;
  otherOwners: Owner[];
  onClose: () => void;
}

export function OwnerSheet({
  parcel,
  owner,
  otherOwners,
  onClose,
}: OwnerSheetProps): ReactElement {
  const { t } = useTranslation(['parcels', 'common']);
  const commit = useCommit();
  const { crypto } = useServices();
  const getErrorMessage = useErrorMessage();
  const freeShare = sumDecimals([
    100,
    ...otherOwners.map(({ share }) => -share),
  ]);
  const { control, handleSubmit, formState, setError } = useZodForm(
    formSchema,
    {
      name: owner?.name ?? '',
      share: owner?.share ?? (freeShare > 0 ? freeShare : undefined),
    },
  );

  const submit = handleSubmit(async (values) => {
    const violation = validateOwners([...otherOwners, values]);
    if (violation) {
      setError('share', { message: getErrorMessage(violation) });
      return;
    }
    const result = await commit([
      owner
        ? createFieldUpdate(owner, { ...owner, ...values })
        : {
            ...values,
            entity: 'owner',
            id: crypto.createUuid(),
            regionId: parcel.regionId,
            parcelId: parcel.id,
          },
    ]);
    if (result.ok) onClose();
  });

  async function removeOwner(original: Owner): Promise<void> {
    const result = await commit(
      [createFieldUpdate(original, { ...original, deleted: true })],
      {
        successMessage: t('owner.removed', { name: original.name }),
        canUndo: true,
      },
    );
    if (result.ok) onClose();
  }

  return (
    <FormSheet
      onClose={onClose}
      title={t(owner ? 'owner.edit' : 'owner.add')}
      subtitle={parcel.name}
      formState={formState}
      onSubmit={submit}
      deleteAction={
        owner && {
          label: t('common:remove'),
          onPress: () => removeOwner(owner),
        }
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('owner.name')}
        autoCapitalize="words"
      />
      <NumberField
        control={control}
        name="share"
        label={t('owner.share')}
        unit="%"
      />
    </FormSheet>
  );
}
