import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ObjectLoader } from '../../../components';
import { ObjectHistory } from '../components/ObjectHistory';

export function ObjectHistoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ObjectLoader objectId={id}>
      {(object) => <ObjectHistory object={object} />}
    </ObjectLoader>
  );
}
