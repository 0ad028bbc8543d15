export { PlantingPlanCard } from './PlantingPlanCard';
export { PlantingPlanRow } from './PlantingPlanRow';
export { usePlantingPlans } from './usePlantingPlans';
