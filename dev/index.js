import { registerRootComponent } from 'expo';
import Preview from './preview/Preview';

registerRootComponent(Preview);
