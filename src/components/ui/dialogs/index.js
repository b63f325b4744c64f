export { default as ActionSheet } from './ActionSheet';
export { default as AppDialog } from './AppDialog';
export { default as LeaveGuard } from './LeaveGuard';
export { ModalHost } from './ModalHost';
export { default as OverflowMenu } from './OverflowMenu';
export { default as TextDialog } from './TextDialog';
