import { shallowEqual } from 'react-redux';

const opensRoute = ({ type, payload }, route) =>
  type === 'NAVIGATE' && payload.name === route.name && shallowEqual(payload.params, route.params);

/**
 * Discards a preloaded route at the next action, unless that action opens it. The stock router
 * would keep it after a cancelled press, and reuse its mounted screen for other params.
 */
export default function extendStackRouter(stackRouter) {
  return {
    getStateForAction(state, action, options) {
      const preloadedRoutes = state.preloadedRoutes.filter((route) => opensRoute(action, route));
      return stackRouter.getStateForAction({ ...state, preloadedRoutes }, action, options);
    },
  };
}
