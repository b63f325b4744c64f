import { createContext } from 'react';

/** True while the screen is mounted for a press that may still be cancelled. */
export default createContext(false);
