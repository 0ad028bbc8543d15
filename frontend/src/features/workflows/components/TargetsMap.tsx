import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { MiniMap } from '../../../components';
import { useListTargetsQuery, useReadableTypes } from '../../../store';

const MAX_TARGET_COUNT = 200;

interface TargetsMapProps {
  objectIds: string[];
  onPress: () => unknown;
}

/** Renders nothing for more targets than it can draw, because a part of them would mislead. */
export function TargetsMap({
  objectIds,
  onPress,
}: TargetsMapProps): ReactElement | null {
  const readableTypes = useReadableTypes();
  const { data } = useListTargetsQuery(
    objectIds.length > MAX_TARGET_COUNT
      ? skipToken
      : { objectIds, readableTypes, limit: MAX_TARGET_COUNT },
  );
  const [object, ...companions] = data?.objects ?? [];
  if (!object) return null;

  return <MiniMap object={object} companions={companions} onPress={onPress} />;
}
