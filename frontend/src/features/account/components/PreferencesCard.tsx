import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, Field } from '../../../components';
import {
  preferencesChanged,
  selectPreferences,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { useChangeLanguage } from '../hooks/useChangeLanguage';

const LANGUAGE_PREFERENCES = ['system', 'en', 'de'] as const;
const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const changeLanguage = useChangeLanguage();
  const preferences = useAppSelector(selectPreferences);

  return (
    <Card label={t('preferencesSection')}>
      <Field label={t('language.label')}>
        <ChipGroup
          accessibilityLabel={t('language.label')}
          options={LANGUAGE_PREFERENCES.map((value) => ({
            value,
            label: t(`language.${value}`),
          }))}
          value={preferences.language}
          onSelect={changeLanguage}
        />
      </Field>
      <Field label={t('theme.label')}>
        <ChipGroup
          accessibilityLabel={t('theme.label')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`theme.${value}`),
          }))}
          value={preferences.theme}
          onSelect={(theme) => dispatch(preferencesChanged({ theme }))}
        />
      </Field>
    </Card>
  );
}
