/** The system's own face, for the web app, the public pages and mail. */
export const webFontFamily =
  '-apple-system, BlinkMacSystemFont, Inter, "Segoe UI", Roboto, sans-serif';
