export * from './layerImage';
export * from './layerStack';
export * from './readCapabilities';
export * from './wmsClient';
export * from './wmsError';
export * from './wmsUrls';
