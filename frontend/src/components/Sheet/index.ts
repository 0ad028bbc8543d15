export { Sheet } from './Sheet';
export { IsInsideSheetContext } from './SheetContext';
export { SheetHeader } from './SheetHeader';
export { SHEET_HANDLE_HEIGHT } from './Sheet.styles';
export { SHEET_CHROME_PROPS } from './sheetChrome';
