import type { Photo } from '@standbook/domain';
import { useDocuments } from '../../store';

/** Oldest first. Undefined while loading. */
export function useObjectPhotos(objectId: string): Photo[] | undefined {
  const { data } = useDocuments('photo', { ownerIds: [objectId] });
  return (
    data &&
    [...data].sort((first, second) =>
      (first.createdAt + first.id).localeCompare(second.createdAt + second.id),
    )
  );
}
