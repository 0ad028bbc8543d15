import type { Href } from 'expo-router';
import type { IconName } from '../../../components';
import type { settings } from '../../../locales/en/settings';

export const SETTINGS_SECTIONS = [
  'personal',
  'company',
  'team',
  'data',
] as const;

interface SettingsLink {
  section: (typeof SETTINGS_SECTIONS)[number];
  /** Selects the title and the hint in the `settings` namespace. */
  key: keyof typeof settings.links;
  icon: IconName;
  href: Href;
}

export const SETTINGS_LINKS: SettingsLink[] = [
  {
    section: 'personal',
    key: 'account',
    icon: 'person-outline',
    href: '/settings/account',
  },
  {
    section: 'team',
    key: 'members',
    icon: 'people-outline',
    href: '/settings/members',
  },
  {
    section: 'team',
    key: 'roles',
    icon: 'shield-checkmark-outline',
    href: '/settings/roles',
  },
  {
    section: 'company',
    key: 'address',
    icon: 'business-outline',
    href: '/settings/address',
  },
  {
    section: 'company',
    key: 'payment',
    icon: 'card-outline',
    href: '/settings/payment',
  },
  {
    section: 'company',
    key: 'terms',
    icon: 'document-text-outline',
    href: '/settings/terms',
  },
  {
    section: 'company',
    key: 'licence',
    icon: 'ribbon-outline',
    href: '/settings/licence',
  },
  {
    section: 'data',
    key: 'import',
    icon: 'mci:file-import-outline',
    href: '/imports/new',
  },
  {
    section: 'data',
    key: 'wms',
    icon: 'layers-outline',
    href: '/settings/wms',
  },
  {
    section: 'data',
    key: 'export',
    icon: 'share-outline',
    href: '/settings/export',
  },
];
