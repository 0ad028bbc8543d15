import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ObjectLoader } from '../../../components';
import { ObjectForm } from '../components/ObjectForm';

export function ObjectEditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ObjectLoader objectId={id} action="u">
      {(object) => <ObjectForm object={object} />}
    </ObjectLoader>
  );
}
