export { PlantingPlansScreen as default } from '../../src/features/planting/screens/PlantingPlansScreen';
