export { SignedInLayout as default } from '../../src/features/shell/screens/SignedInLayout';

/** A screen that a link opens has the map beneath it. */
export const unstable_settings = { anchor: '(menu)' };
