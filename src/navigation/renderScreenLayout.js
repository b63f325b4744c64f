import FocusedStoreProvider from './FocusedStoreProvider';
import PreloadProvider from './PreloadProvider';

/** The `screenLayout` of both navigators. Only the stack has `preloadedRoutes`. */
export default function renderScreenLayout({ navigation, route, children }) {
  const { preloadedRoutes = [] } = navigation.getState();
  return (
    <PreloadProvider isPreloaded={preloadedRoutes.some(({ key }) => key === route.key)}>
      <FocusedStoreProvider navigation={navigation}>{children}</FocusedStoreProvider>
    </PreloadProvider>
  );
}
