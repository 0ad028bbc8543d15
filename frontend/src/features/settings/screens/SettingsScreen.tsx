import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Screen, Text } from '../../../components';
import { useServices } from '../../../platform';
import { useWorkspace } from '../../../store';
import { SETTINGS_LINKS, SETTINGS_SECTIONS } from '../lib/settingsLinks';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const { appVersion } = useServices();
  const { company } = useWorkspace();
  const sections = SETTINGS_SECTIONS.map((section) => ({
    section,
    links: SETTINGS_LINKS.filter((link) => link.section === section),
  }));

  return (
    <Screen leading="menu" title={t('title')} subtitle={company?.name}>
      {sections.map(({ section, links }) => (
        <Card key={section} variant="list" label={t(`sections.${section}`)}>
          {links.map(({ key, icon, href }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`links.${key}.title`)}
              subtitle={t(`links.${key}.hint`)}
              hasChevron
              onPress={() => {
                router.push(href);
              }}
            />
          ))}
        </Card>
      ))}
      <Text variant="caption" color="textMuted" align="center">
        {t('version', { appVersion })}
      </Text>
    </Screen>
  );
}
