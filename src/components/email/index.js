export { default as PrintDialog } from './PrintDialog';
export { default as SendButtons } from './SendButtons';
export { default as SendDialog } from './SendDialog';
export { default as useMessageSharing } from './useMessageSharing';
export { default as useStandingsSharing } from './useStandingsSharing';
