export { PlantingPlanScreen as default } from '../../../../src/features/planting/screens/PlantingPlanScreen';
