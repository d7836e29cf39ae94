/** Browsers draw the system font until Inter has loaded. */
export const fontFamily = 'Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif';
