export { ContractHistoryScreen as default } from '../../../../src/features/contracts/screens/ContractHistoryScreen';
