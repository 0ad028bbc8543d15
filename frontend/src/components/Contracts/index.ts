export { ContractsCard } from './ContractsCard';
export { LandUseContractLink } from './LandUseContractLink';
