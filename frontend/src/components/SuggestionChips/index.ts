export { SuggestionChips } from './SuggestionChips';
