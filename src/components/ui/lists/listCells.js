/** Flattens `sections` (`[{ id, items }]`) into one FlatList cell per item. */
export const listCells = (sections) =>
  sections.flatMap((section) =>
    section.items.map((item, index) => ({
      key: `${section.id}/${item.id}`,
      section,
      item,
      isFirst: index === 0,
      isLast: index === section.items.length - 1,
    })),
  );

export const VIRTUALIZATION_PROPS = {
  initialNumToRender: 11,
  maxToRenderPerBatch: 6,
  // Otherwise each batch also renders every row that is already mounted.
  strictMode: true,
  // Two screens of rows on either side of the visible ones, instead of the default ten.
  windowSize: 5,
  // On Android, clipping takes the focus from off-screen inputs and ignores transforms.
  removeClippedSubviews: false,
};

/**
 * The results of getItemLayout, with which a list can jump to any row without mounting the others.
 */
export function computeCellLayouts(cells, getHeight) {
  let endOffset = 0;
  return cells.map((cell, index) => {
    const length = getHeight(cell);
    endOffset += length;
    return { index, length, offset: endOffset - length };
  });
}
