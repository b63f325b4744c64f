import { IsPreloadedContext } from '../components';
import FocusedStoreProvider from './FocusedStoreProvider';

/** The `screenLayout` of both navigators. Only the stack has `preloadedRoutes`. */
export default function renderScreenLayout({ navigation, route, children }) {
  const { preloadedRoutes = [] } = navigation.getState();
  return (
    <IsPreloadedContext value={preloadedRoutes.some(({ key }) => key === route.key)}>
      <FocusedStoreProvider navigation={navigation}>{children}</FocusedStoreProvider>
    </IsPreloadedContext>
  );
}
