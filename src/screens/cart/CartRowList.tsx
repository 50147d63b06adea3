import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { RowPosition } from '../../components/lists/listCells';
import { RowFrame } from '../../components/lists/RowFrame';
import { SectionTitle } from '../../components/SectionTitle';
import { CartRow, type CartRowProps } from './CartRow';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };

export interface CartSection {
  title: string;
  rows: CartRowProps[];
}

type Cell = { type: 'title'; section: CartSection } | ({ type: 'row'; row: CartRowProps } & RowPosition);

function toCells(section: CartSection): Cell[] {
  const rowCells = section.rows.map((row, index): Cell => ({
    type: 'row',
    row,
    isFirst: index === 0,
    isLast: index === section.rows.length - 1,
  }));
  return rowCells.length > 0 ? [{ type: 'title', section }, ...rowCells] : [];
}

function renderCell({ item: cell }: { item: Cell }) {
  if (cell.type === 'title')
    return <SectionTitle title={cell.section.title} detail={String(cell.section.rows.length)} />;
  return (
    <RowFrame isFirst={cell.isFirst} isLast={cell.isLast}>
      <CartRow {...cell.row} />
    </RowFrame>
  );
}

/** Scrolls `header` and the sections that have rows. */
export function CartRowList({ header, sections }: { header?: ReactElement; sections: CartSection[] }) {
  return (
    <FlashList
      data={sections.flatMap(toCells)}
      getItemType={cell => cell.type}
      renderItem={renderCell}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
