import {
  doesTargetApply,
  findTargetDefinition,
  GEOMETRY_KINDS_BY_TYPE,
  isSpecialTarget,
  listAttributeDefinitions,
  OBJECT_TYPES,
  SPECIAL_TARGETS,
  type ColumnTarget,
  type GeometryKind,
  type ObjectType,
} from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components';
import { useFormat } from '../../../locales';
import { usePermissions } from '../../../store';
import { getObjectIcon, useTheme } from '../../../theme';

interface MappingOptions {
  listTypeOptions: (kinds: GeometryKind[]) => Option<ObjectType>[];
  listTargetOptions: (types: ObjectType[]) => Option<ColumnTarget>[];
}

const LEADING_TARGETS = ['extraDetail', 'ignore', 'name'] as const;

export function useMappingOptions(): MappingOptions {
  const { t } = useTranslation(['imports', 'terms']);
  const { language } = useFormat();
  const { objectIconColors } = useTheme();
  const { can } = usePermissions();

  function getTargetLabel(target: ColumnTarget, types: ObjectType[]): string {
    if (isSpecialTarget(target)) return t(`targets.${target}`);
    const labels = types.flatMap(
      (type) => findTargetDefinition(type, target)?.label[language] ?? [],
    );
    return labels[0] ?? target;
  }

  return {
    listTypeOptions: (kinds) =>
      OBJECT_TYPES.filter((type) =>
        GEOMETRY_KINDS_BY_TYPE[type].some((kind) => kinds.includes(kind)),
      ).map((type) => ({
        value: type,
        label: t(`terms:objectType.${type}`),
        icon: getObjectIcon(type),
        iconTint: objectIconColors[type],
        isLocked: !can(type, 'c'),
      })),
    listTargetOptions(types) {
      const attributeKeys = types
        .flatMap(listAttributeDefinitions)
        .map(({ key }) => key as ColumnTarget);
      const specialTargets = SPECIAL_TARGETS.filter((target) =>
        types.some((type) => doesTargetApply(type, target)),
      );
      return [
        ...new Set([...LEADING_TARGETS, ...attributeKeys, ...specialTargets]),
      ].map((target) => ({
        value: target,
        label: getTargetLabel(target, types),
      }));
    },
  };
}
