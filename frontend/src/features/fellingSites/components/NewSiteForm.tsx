import { measureGeometry, type SitePlan } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateField,
  MiniMap,
  Notice,
  Screen,
  TextField,
  useNameList,
} from '../../../components';
import { useFormat } from '../../../locales';
import { usePermissions } from '../../../store';
import { useNewSiteForm } from '../hooks/useNewSiteForm';
import { SourcesCard } from './SourcesCard';

interface NewSiteFormProps {
  plan: SitePlan;
  selectedCount: number;
}

export function NewSiteForm({
  plan,
  selectedCount,
}: NewSiteFormProps): ReactElement {
  const { t } = useTranslation('fellingSites');
  const format = useFormat();
  const listNames = useNameList();
  const { can } = usePermissions();
  const { control, preview, unreportedCalamities, isSaving, submit } =
    useNewSiteForm(plan);
  const needsTaxNotice = unreportedCalamities.length > 0;

  return (
    <Screen
      title={t('create.title')}
      subtitle={format.hectares(measureGeometry(plan.geometry).areaHa)}
      leading="close"
      footer={
        <Button
          icon="mci:axe"
          label={t('create.action')}
          isLoading={isSaving}
          onPress={submit}
        />
      }
    >
      <MiniMap object={preview} />
      <TextField control={control} name="name" label={t('create.name')} />
      {needsTaxNotice && (
        <Notice
          icon="alert-circle"
          title={t('taxNotice.title')}
          message={t('taxNotice.message', {
            count: unreportedCalamities.length,
            names: listNames(unreportedCalamities.map(({ name }) => name)),
          })}
        />
      )}
      {needsTaxNotice && can('calamity', 'u') && (
        <DateField
          control={control}
          name="taxNoticeDate"
          label={t('taxNotice.date')}
          isClearable
        />
      )}
      <SourcesCard
        plan={plan}
        skippedCount={selectedCount - plan.sources.length}
      />
    </Screen>
  );
}
