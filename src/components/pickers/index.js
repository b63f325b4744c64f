export { default as LevelFilter } from './LevelFilter';
export { default as OptionDialog } from './OptionDialog';
export { buildItemOptions, buildTeamOptions, buildGymnastOptions } from './options';
export { default as SelectChip } from './SelectChip';
export { default as SelectField } from './SelectField';
export { default as TeamFilter } from './TeamFilter';
