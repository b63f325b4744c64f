export { default as FileStatus } from './FileStatus';
export { default as InstructionPanel } from './InstructionPanel';
export { default as PreviewFooter } from './PreviewFooter';
export { default as RestoreDialog } from './RestoreDialog';
export { default as RestorePoints } from './RestorePoints';
export { default as useFilePreview } from './useFilePreview';
