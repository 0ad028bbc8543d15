import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestrictedNotice } from '../../../components';
import type { Restrictions } from '../../../database';
import { toCountOptions, useFormat } from '../../../locales';
import { useDocument } from '../../../store';

interface RestrictionNoticeProps {
  objectIds: string[];
  restrictions: Restrictions;
  onTargetsChange: (objectIds: string[]) => void;
}

/** Explains the first restricted target, and offers to continue with the unrestricted ones. */
export function RestrictionNotice({
  objectIds,
  restrictions,
  onTargetsChange,
}: RestrictionNoticeProps): ReactElement | null {
  const { t } = useTranslation('workflows');
  const format = useFormat();
  const [firstRestriction] = Object.entries(restrictions);
  const { data: object } = useDocument('geoObject', firstRestriction?.[0]);
  if (!object || !firstRestriction) return null;

  const unrestrictedIds = objectIds.filter((id) => !restrictions[id]);
  const leaveOutAction = {
    label: t(
      'form.leaveOut',
      toCountOptions(format, objectIds.length - unrestrictedIds.length),
    ),
    onPress: () => onTargetsChange(unrestrictedIds),
  };
  return (
    <RestrictedNotice
      object={object}
      area={firstRestriction[1]}
      action={unrestrictedIds.length > 0 ? leaveOutAction : undefined}
    />
  );
}
