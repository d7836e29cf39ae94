/** Phones have no document, and app.config.ts embeds their fonts. */
export function prepareDocument(): void {}
