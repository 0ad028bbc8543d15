export * from './cost-totals';
export * from './geolocation-file';
export * from './price-list';
export * from './site-damage';
export * from './site-plan';
