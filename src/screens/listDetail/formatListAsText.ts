import { createListCells, type ListCell } from '../../components/lists/listCells';
import type { Aisle } from '../../services/generated';
import type { ListView } from '../../sync/types';
import { formatItemLabel } from '../../utils/amounts';

function formatCell(cell: ListCell): string {
  if (cell.type === 'title') return `\n${cell.title}`;
  const { name, amounts, note } = cell.row;
  return `• ${formatItemLabel(name, amounts)}${note ? ` (${note})` : ''}`;
}

/** Returns what is still to buy, by aisle. Pending rows are left out, since the reader cannot see their conflicts. */
export function formatListAsText(list: ListView, aisleOrder: Aisle[]): string {
  const rows = list.rows.filter(row => !row.checked && !row.isPending);
  return [list.name, ...createListCells(rows, aisleOrder).map(formatCell)].join('\n');
}
