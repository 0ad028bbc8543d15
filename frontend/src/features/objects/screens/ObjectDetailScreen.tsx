import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import {
  AttributeCards,
  FellingSiteCards,
  ObjectLoader,
  ObjectPage,
  ParcelPage,
  PlantingPlanCard,
} from '../../../components';

export function ObjectDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ObjectLoader objectId={id}>
      {(object) =>
        object.type === 'parcel' ? (
          <ParcelPage parcel={object} />
        ) : (
          <ObjectPage object={object}>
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
