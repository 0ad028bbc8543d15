import type { GeoObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { RevisionHistory, useAuthorName } from '../../../components';
import { useRestoreRevision } from '../hooks/useRestoreRevision';
import {
  createRevisionEntries,
  type RevisionEntry,
} from '../lib/revisionEntries';
import { ObjectRevisionCard } from './ObjectRevisionCard';

export function ObjectHistory({ object }: { object: GeoObject }): ReactElement {
  const getAuthorName = useAuthorName(object.companyId);
  const restoreRevision = useRestoreRevision();

  function renderEntry(entry: RevisionEntry): ReactElement {
    const version = entry.object;
    const canRestore = version.rev !== object.rev && !version.deleted;
    return (
      <ObjectRevisionCard
        key={version.rev}
        entry={entry}
        authorName={getAuthorName(version.updatedBy)}
        onRestore={canRestore ? () => restoreRevision(version) : undefined}
      />
    );
  }

  return (
    <RevisionHistory document={object} subtitle={object.name}>
      {(revisions) => createRevisionEntries(revisions).map(renderEntry)}
    </RevisionHistory>
  );
}
