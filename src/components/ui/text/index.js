export { default as AppText } from './AppText';
export { default as Caption } from './Caption';
export { default as NameText } from './NameText';
export { default as SectionTitle } from './SectionTitle';
export { default as Tag } from './Tag';
