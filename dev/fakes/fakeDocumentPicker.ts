import type {
  DocumentPicker,
  PickedDocument,
} from '@standbook/frontend/src/platform';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Answers the next call with `document`, without opening a file chooser. */
  enqueueDocument(document: PickedDocument): void;
}

export function createFakeDocumentPicker(
  chooseDocument: DocumentPicker['pickDocument'],
): FakeDocumentPicker {
  const documents: PickedDocument[] = [];
  return {
    pickDocument: async (mimeTypes) =>
      documents.shift() ?? chooseDocument(mimeTypes),
    enqueueDocument: (document) => documents.push(document),
  };
}
