export { AuthLayout } from './AuthLayout';
export { BrandHeader } from './BrandHeader';
