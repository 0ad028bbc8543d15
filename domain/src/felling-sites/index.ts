export * from './cost-totals';
export * from './geolocation-file';
export * from './price-list';
export * from './site-sources';
