import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';

/**
 * Methods of useNavigation that keep their identity when a preloaded screen opens and receives
 * another `navigation`. Everything that depends on that object would otherwise render twice.
 * Those that dispatch an action throw while the screen is preloaded.
 */
export default function useStableNavigation() {
  const navigation = useNavigation();
  return {
    navigate: useLatestCallback(navigation.navigate),
    goBack: useLatestCallback(navigation.goBack),
    setParams: useLatestCallback(navigation.setParams),
    isFocused: useLatestCallback(navigation.isFocused),
    getState: useLatestCallback(navigation.getState),
  };
}
