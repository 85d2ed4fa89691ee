import { useMemo } from 'react';

import { useRecords } from './useAppStore';
import { summarizeChecklist } from '../core/checklist';

export function useChecklist() {
  const items = useRecords('items');
  const cycle = useRecords('cycle');
  return useMemo(() => summarizeChecklist({ items, cycle }), [cycle, items]);
}
