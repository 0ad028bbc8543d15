import {
  hasPermission,
  togglePermission,
  type PermissionMatrix,
  type PermissionSubject,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card, Text } from '../../../../components';
import { useStyles } from '../../../../theme';
import {
  PERMISSION_COLUMNS,
  PERMISSION_GROUPS,
} from '../../lib/permissionGroups';
import { PermissionCell } from './PermissionCell';
import { createStyles } from './PermissionGrid.styles';

/** Below this window width, or with large text, a row's title moves above its cells, which get captions. */
const MIN_INLINE_WIDTH = 372;

interface PermissionGridProps {
  perms: PermissionMatrix;
  /** Without it, the grid is read-only. */
  onChange?: (perms: PermissionMatrix) => void;
}

export function PermissionGrid({
  perms,
  onChange,
}: PermissionGridProps): ReactElement {
  const { t } = useTranslation(['members', 'terms']);
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < MIN_INLINE_WIDTH || fontScale > 1;

  function renderHeader(title: string): ReactElement {
    return (
      <View style={[styles.header, styles.row]}>
        <Text
          variant="label"
          color="textMuted"
          role="heading"
          style={styles.title}
        >
          {title}
        </Text>
        {!isStacked && (
          <View aria-hidden style={styles.columns}>
            {PERMISSION_COLUMNS.map((action) => (
              <Text
                key={action}
                variant="badge"
                color="textMuted"
                align="center"
                style={styles.column}
              >
                {t(`permissions.actions.${action}`)}
              </Text>
            ))}
          </View>
        )}
      </View>
    );
  }

  function renderRow(subject: PermissionSubject): ReactElement {
    const title =
      subject === 'workflow' || subject === 'contract'
        ? t(`permissions.${subject}`)
        : t(`terms:objectType.${subject}`);
    return (
      <View key={subject} style={isStacked ? styles.stackedRow : styles.row}>
        <Text variant="captionStrong" style={styles.title}>
          {title}
        </Text>
        <View style={isStacked ? styles.row : styles.columns}>
          {PERMISSION_COLUMNS.map((action) => (
            <PermissionCell
              key={action}
              label={`${title}: ${t(`permissions.actions.${action}`)}`}
              caption={
                isStacked ? t(`permissions.actions.${action}`) : undefined
              }
              isGranted={hasPermission(
                { builtinKey: null, perms },
                subject,
                action,
              )}
              onToggle={
                onChange &&
                (() => onChange(togglePermission(perms, subject, action)))
              }
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <>
      {PERMISSION_GROUPS.map(({ key, subjects }) => (
        <Card key={key} variant="list" style={!isStacked && styles.card}>
          {renderHeader(t(`permissions.groups.${key}`))}
          {subjects.map(renderRow)}
        </Card>
      ))}
      <Text variant="caption" color="textMuted">
        {t('permissions.note')}
      </Text>
    </>
  );
}
