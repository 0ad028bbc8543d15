export { html, type Html, type HtmlValue } from '@standbook/domain';
export * from './layout';
export type * from './pdfContext';
export { renderMapPlate } from './plate/mapPlate';
export { formatPosition } from './plate/marginalia';
