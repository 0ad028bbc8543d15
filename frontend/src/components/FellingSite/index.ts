export { FellingSiteCards } from './FellingSiteCards';
export { useFindSitePlanQuery } from './fellingSiteApi';
export { NewFellingSiteButton } from './NewFellingSiteButton';
export { useFellingSiteAction } from './useFellingSiteAction';
