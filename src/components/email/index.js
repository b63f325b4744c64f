export { default as useReportEmail } from './useReportEmail';
