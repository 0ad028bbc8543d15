export { html, type Html } from '@standbook/domain';
export * from './layout';
export type * from './pdfContext';
export { renderMapPlate } from './plate/mapPlate';
export { formatPosition } from './plate/marginalia';
