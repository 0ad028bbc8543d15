export { Input, type InputProps } from './Input';
export { PickerInput } from './PickerInput';
