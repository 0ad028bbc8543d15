const MEGABYTE = 1024 * 1024;

/** Enforced on the device before saving and again on the server. */
export const LIMITS = {
  nameLength: 80,
  shortTextLength: 500,
  longTextLength: 20_000,
  changeSetDocumentCount: 500,
  workflowTargetCount: 10_000,
  contractParentCount: 2_000,
  contractPriceCount: 200,
  signaturePathLength: 100_000,
  pullPageDocumentCount: 500,
  pullPageBytes: 4 * MEGABYTE,
  pushBodyBytes: 16 * MEGABYTE,
  attachmentBytes: 20 * MEGABYTE,
} as const;
