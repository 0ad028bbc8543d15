export * from './convert-land-uses';
export * from './parcel-identifier';
export * from './parcel-search';
export * from './parcel-sums';
