import type { AttributeFormatter } from '@standbook/domain';
import { useFormat } from '../../locales';

export function useAttributeFormatter(): AttributeFormatter {
  const { language, number, date } = useFormat();
  return { language, formatNumber: number, formatDate: date };
}
