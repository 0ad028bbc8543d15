import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import { DueWorkflowsBadge, type IconName } from '../../../components';

interface MenuLink {
  /** The file name in app/(app)/(menu). */
  routeName: string;
  icon: IconName;
  labelKey: ParseKeys<'menu'>;
  /** Shown at the end of the row, for example a count. */
  Accessory?: ComponentType;
}

export const MENU_LINKS: MenuLink[] = [
  { routeName: 'index', icon: 'map-outline', labelKey: 'links.map' },
  { routeName: 'table', icon: 'list-outline', labelKey: 'links.table' },
  {
    routeName: 'workflows',
    icon: 'clipboard-outline',
    labelKey: 'links.workflows',
    Accessory: DueWorkflowsBadge,
  },
  {
    routeName: 'parcel-search',
    icon: 'search-outline',
    labelKey: 'links.parcelSearch',
  },
  {
    routeName: 'reports',
    icon: 'document-text-outline',
    labelKey: 'links.reports',
  },
  {
    routeName: 'settings',
    icon: 'settings-outline',
    labelKey: 'links.settings',
  },
  { routeName: 'help', icon: 'help-circle-outline', labelKey: 'links.help' },
];
