import { needsSalvage } from '@standbook/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import {
  AttributeCards,
  FellingSiteCards,
  NewFellingSiteButton,
  ObjectLoader,
  ObjectPage,
  ParcelPage,
  PlantingPlanCard,
} from '../../../components';
import { usePermissions } from '../../../store';

export function ObjectDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const canCreateSite = usePermissions().can('fellingSite', 'c');

  return (
    <ObjectLoader objectId={id}>
      {(object) =>
        object.type === 'parcel' ? (
          <ParcelPage parcel={object} />
        ) : (
          <ObjectPage
            object={object}
            mainAction={
              canCreateSite && needsSalvage(object) ? (
                <NewFellingSiteButton sourceId={object.id} />
              ) : undefined
            }
          >
            {object.type === 'fellingSite' ? (
              <FellingSiteCards site={object} />
            ) : (
              <AttributeCards object={object} />
            )}
            {object.type === 'stand' && <PlantingPlanCard stand={object} />}
          </ObjectPage>
        )
      }
    </ObjectLoader>
  );
}
