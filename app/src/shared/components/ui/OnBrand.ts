import { createContext } from 'react';

/** True inside a blue header, where controls draw themselves in white. */
export const OnBrand = createContext(false);
