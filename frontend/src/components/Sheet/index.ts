export { Sheet } from './Sheet';
export { IsInsideSheetContext } from './SheetContext';
export { SheetHeader } from './SheetHeader';
