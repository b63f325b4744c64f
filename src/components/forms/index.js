export { default as DateField } from './DateField';
export { default as GenderField } from './GenderField';
export { default as NameField } from './NameField';
export { default as RowSelectField } from './RowSelectField';
export { default as UpdateMeetsDialog } from './UpdateMeetsDialog';
export { default as useRowForm } from './useRowForm';
