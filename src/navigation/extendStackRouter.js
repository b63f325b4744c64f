import { shallowEqual } from 'react-redux';

export const DISCARD_PRELOADED_ROUTES = 'DISCARD_PRELOADED_ROUTES';

const opensRoute = ({ type, payload }, route) =>
  type === 'NAVIGATE' && payload.name === route.name && shallowEqual(payload.params, route.params);

/**
 * Discards a preloaded route at the next stack action, unless that action opens it. The stock router
 * would keep it after a cancelled press, and reuse its mounted screen for other params.
 */
export default function extendStackRouter(stackRouter) {
  return {
    getStateForAction(previousState, action, options) {
      const state = previousState.preloadedRoutes.every((route) => opensRoute(action, route))
        ? previousState
        : { ...previousState, preloadedRoutes: [] };
      if (action.type === DISCARD_PRELOADED_ROUTES) return state;
      return stackRouter.getStateForAction(state, action, options);
    },
  };
}
