import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  selectLatestUnsavedDrawing,
  selectRegionId,
  useAppSelector,
} from '../../store';
import { getObjectIcon, useStyles, useTheme } from '../../theme';
import { ListRow } from '../ListRow';
import { createStyles } from './UnfinishedDrawingBanner.styles';

/** Leads back to the current region's latest unsaved drawing, if there is one. */
export function UnfinishedDrawingBanner(): ReactElement | null {
  const { t } = useTranslation(['drawing', 'terms']);
  const { objectIconColors } = useTheme();
  const styles = useStyles(createStyles);
  const router = useRouter();
  const draft = useAppSelector((state) =>
    selectLatestUnsavedDrawing(state, selectRegionId(state)),
  );
  if (!draft?.objectType) return null;
  const { objectType: type, objectId } = draft;

  return (
    <View style={styles.banner}>
      <ListRow
        icon={getObjectIcon(type)}
        iconTint={objectIconColors[type]}
        title={t('draft.continue')}
        subtitle={t('draft.unfinished', {
          name: draft.name ?? t(`terms:objectType.${type}`),
        })}
        hasChevron
        onPress={() =>
          router.push({
            pathname: '/draw',
            params: objectId ? { objectId } : { type },
          })
        }
      />
    </View>
  );
}
