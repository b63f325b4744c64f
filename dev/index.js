import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import Preview from './preview/Preview';

// Detaches inactive tabs, which is the default on phones only.
enableScreens();

registerRootComponent(Preview);
