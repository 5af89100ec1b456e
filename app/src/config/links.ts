/** The folder of the server under which the app has its addresses. */
export const appFolder = 'app';

/** Opens the phone app, as in `pilotlight://app/dispatch`. */
export const linkScheme = 'pilotlight://';
