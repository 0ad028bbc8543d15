import type { Photo } from '@standbook/domain';
import { useDocuments, type QueryResult } from '../../store';

function compareCreation(first: Photo, second: Photo): number {
  return (first.createdAt + first.id).localeCompare(
    second.createdAt + second.id,
  );
}

/** Oldest first. */
export function useObjectPhotos(objectId: string): QueryResult<Photo[]> {
  const query = useDocuments('photo', { ownerIds: [objectId] });
  return {
    ...query,
    data: query.data && [...query.data].sort(compareCreation),
  };
}
