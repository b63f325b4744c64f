export { default as AppIcon } from './AppIcon';
export { default as EventIcon } from './EventIcon';
