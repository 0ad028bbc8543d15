export { MenuLayout as default } from '../../../src/features/menu/screens/MenuLayout';
