export { default as CompletionBar } from './CompletionBar';
export { default as TopNStepper } from './TopNStepper';
