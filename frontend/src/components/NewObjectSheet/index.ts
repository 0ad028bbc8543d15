export { NewObjectSheet } from './NewObjectSheet';
