export { ServicesContext, useServices } from './ServicesContext';
