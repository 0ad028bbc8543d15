import { isActiveObject, TERMS, type GeoObject } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales';
import { useWorkspace } from '../../store';
import { Button } from '../Button';
import { ContractsCard } from '../Contracts';
import { useObjectActions } from '../hooks/useObjectActions';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { useShowOnMap } from '../hooks/useShowOnMap';
import { MiniMap } from '../MiniMap';
import { PhotosCard } from '../Photos';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { NewWorkflowButton } from '../Workflows';
import { ExtraDetailsCard } from './ExtraDetailsCard';
import { ObjectFigures } from './ObjectFigures';
import { ObjectMenu } from './ObjectMenu';
import { ObjectNotices } from './ObjectNotices';
import { RecordCard } from './RecordCard';
import { ChildrenCard, ParentCard } from './RelationCards';
import { WorkflowsCard } from './WorkflowsCard';

interface ObjectPageProps {
  object: GeoObject;
  /** The cards between the figures and the photos, usually `AttributeCards` first. */
  children: ReactNode;
  /** A filled button beside Edit, shown while the object is active. The default is New workflow. */
  mainAction?: ReactNode;
  /** Replaces Edit and `mainAction`, for a page that is itself a form. */
  formActions?: ReactNode;
  /** False when `children` state the area themselves. */
  hasFigures?: boolean;
}

/** The frame of every object's detail page. */
export function ObjectPage({
  object,
  children,
  mainAction,
  formActions,
  hasFigures = true,
}: ObjectPageProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const router = useRouter();
  const showOnMap = useShowOnMap();
  const checkPermission = usePermissionGuard();
  const { restoreObjects } = useObjectActions();
  const { organisation } = useWorkspace();
  const region = organisation.regions.find(({ id }) => id === object.regionId);
  const subtitle = [TERMS[language].objectType[object.type], region?.name]
    .filter(Boolean)
    .join(' · ');

  function openForm(): void {
    if (checkPermission([object.type], 'u'))
      router.push(`/objects/${object.id}/edit`);
  }

  const footer = isActiveObject(object) ? (
    <Row fitsContent>
      <Button
        variant="outline"
        icon="create-outline"
        label={t('edit')}
        onPress={openForm}
      />
      {mainAction ?? (
        <NewWorkflowButton targetIds={[object.id]} regionId={object.regionId} />
      )}
    </Row>
  ) : (
    <Button
      icon="arrow-undo-outline"
      label={t('restore')}
      onPress={() => restoreObjects([object.id])}
    />
  );

  return (
    <Screen
      title={object.name}
      subtitle={subtitle}
      actions={<ObjectMenu object={object} />}
      footer={(isActiveObject(object) && formActions) || footer}
    >
      <ObjectNotices object={object} />
      <MiniMap
        object={object}
        onPress={
          object.deleted
            ? undefined
            : () => showOnMap([object.id], object.regionId)
        }
      />
      {hasFigures && <ObjectFigures object={object} />}
      {children}
      <WorkflowsCard
        object={object}
        hasNewButton={
          Boolean(mainAction ?? formActions) && isActiveObject(object)
        }
      />
      {/* A felling site lists its contracts below its prices. */}
      {object.type !== 'fellingSite' && <ContractsCard object={object} />}
      <PhotosCard object={object} />
      <ParentCard object={object} />
      <ChildrenCard object={object} />
      <ExtraDetailsCard object={object} />
      <RecordCard object={object} />
    </Screen>
  );
}
