export { default as ActionButton } from './ActionButton';
export { default as ActionTiles } from './ActionTiles';
export { default as ChipTabs } from './ChipTabs';
export { default as IconAction } from './IconAction';
export { default as OptionChip } from './OptionChip';
export { default as SearchField } from './SearchField';
export { default as Segments } from './Segments';
export { default as Tile } from './Tile';
