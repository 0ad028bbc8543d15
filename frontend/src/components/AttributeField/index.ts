export { AttributeField } from './AttributeField';
export * from './objectFormValues';
