import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../store';
import { showToast } from '../Toast';

/** Returns a function that runs `action` for an administrator and shows the denial to others. */
export function useAdministratorGuard(): (action: () => unknown) => void {
  const { t } = useTranslation('errors');
  const { isAdministrator } = usePermissions();

  return (action) => {
    if (isAdministrator) action();
    else showToast({ message: t('PERMISSION_DENIED'), tone: 'danger' });
  };
}
