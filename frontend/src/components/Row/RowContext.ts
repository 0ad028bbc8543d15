import { createContext } from 'react';

/** True in a narrow row, whose buttons fit side by side only without their icons. */
export const IsCompactRowContext = createContext(false);
