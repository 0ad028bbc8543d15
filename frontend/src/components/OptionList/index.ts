export { OptionList, type Option } from './OptionList';
export { toggleValue } from './toggleValue';
