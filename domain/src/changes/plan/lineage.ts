/** One revision in a document's history, and the revision it was made on. */
export interface RevisionLink {
  documentId: string;
  rev: string;
  baseRev: string | null;
}

export interface Lineage {
  /** Returns `rev` and every revision that it descends from. */
  getAncestry(documentId: string, rev: string): Set<string>;
}

export function createLineage(links: RevisionLink[]): Lineage {
  const baseRevs = new Map(
    links.map(({ documentId, rev, baseRev }) => [
      `${documentId}/${rev}`,
      baseRev,
    ]),
  );
  return {
    getAncestry(documentId, rev) {
      const ancestry = new Set<string>();
      let ancestor: string | null | undefined = rev;
      // Devices choose baseRev, so the links can form a cycle.
      while (ancestor && !ancestry.has(ancestor)) {
        ancestry.add(ancestor);
        ancestor = baseRevs.get(`${documentId}/${ancestor}`);
      }
      return ancestry;
    },
  };
}
