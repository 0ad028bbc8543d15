// gdal3.js declares types for its browser entry point only.
declare module 'gdal3.js/node' {
  export { default } from 'gdal3.js';
}
