export { default as Field } from './Field';
export { default as FieldButton } from './FieldButton';
export { default as PasswordField } from './PasswordField';
export { default as SegmentsField } from './SegmentsField';
export { default as TextField } from './TextField';
