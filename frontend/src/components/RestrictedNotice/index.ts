export { RestrictedNotice } from './RestrictedNotice';
export { RestrictionPreview } from './RestrictionPreview';
