export { ConfirmProvider, useConfirm } from './ConfirmProvider';
