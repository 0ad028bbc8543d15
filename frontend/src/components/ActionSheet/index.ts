export { ActionSheet, type SheetAction } from './ActionSheet';
export { OverflowMenu } from './OverflowMenu';
