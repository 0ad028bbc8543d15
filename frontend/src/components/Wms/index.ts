export * from './useWmsProblem';
export * from './useWmsScene';
export * from './WmsLayerSwitches';
export * from './WmsMapNotices';
