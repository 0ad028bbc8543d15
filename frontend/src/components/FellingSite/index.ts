export { FellingSiteCards } from './FellingSiteCards';
export { useFindSitePlanQuery } from './fellingSiteApi';
export { useFellingSiteAction } from './useFellingSiteAction';
