export { startBackendProcess, type BackendProcess } from './backend-process';
