import { useEffect, useEffectEvent, useRef, useState } from 'react';

// Native scroll offsets are rounded to whole pixels.
const OFFSET_TOLERANCE = 1;

/**
 * Tracks which table is at the top of the list, and scrolls to the sorted table when `sort` changes
 * and to the start when `filterKey` does. `headers` is `[{ table, offset }]`.
 */
export default function useTableScroll(listRef, headers, { sort, filterKey }) {
  const [pinnedIndex, setPinnedIndex] = useState(null);
  const scrollOffsetRef = useRef(0);
  const activeIndexRef = useRef(0);
  const shownViewRef = useRef({ sort, filterKey });

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const header =
      headers.findLast(({ offset }) => offset <= contentOffset.y + OFFSET_TOLERANCE) ?? headers[0];
    scrollOffsetRef.current = contentOffset.y;
    activeIndexRef.current = header.table.index;
    const isHeaderScrolled = contentOffset.y > header.offset + OFFSET_TOLERANCE;
    // A pinned header that covered the next one would put its title over the wrong rows.
    const nextOffset = headers[header.table.index + 1]?.offset ?? Infinity;
    const coversNextHeader = contentOffset.y + header.table.layout.headerHeight > nextOffset;
    setPinnedIndex(isHeaderScrolled && !coversNextHeader ? header.table.index : null);
  }

  function activateTable(table) {
    activeIndexRef.current = table.index;
  }

  const findSortedOffset = useEffectEvent(() => {
    const sortedHeaders = headers.filter(
      ({ table }) => table.section.sort.columnId === sort.columnId,
    );
    const header =
      sortedHeaders.find(({ table }) => table.index === activeIndexRef.current) ?? sortedHeaders[0];
    return header?.offset ?? 0;
  });

  useEffect(() => {
    const shownView = shownViewRef.current;
    if (shownView.sort === sort && shownView.filterKey === filterKey) return;
    shownViewRef.current = { sort, filterKey };
    const offset = shownView.filterKey === filterKey ? findSortedOffset() : 0;
    if (offset !== scrollOffsetRef.current) {
      listRef.current.scrollToOffset({ offset, animated: false });
    }
  }, [listRef, sort, filterKey]);

  return { pinnedTable: headers[pinnedIndex]?.table, handleScroll, activateTable };
}
