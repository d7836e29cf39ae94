type LoadChunk = (path: string) => Promise<unknown>;

/** The build names the common chunk here, in place of the script tag that Expo writes for it. */
export const COMMON_CHUNK_META_NAME = 'common-chunk';

function loadScript(src: string): Promise<unknown> {
  return new Promise((onload, reject) => {
    const onerror = () => reject(new Error(`The script ${src} failed to load`));
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });
}

/**
 * Sets the hook through which Metro's `import()` downloads a chunk. Expo's own loader comes only
 * with the `expo` module, which includes React DOM, and replaces this one when the screens load.
 * The common chunk holds the modules that lazy chunks share. Only the Firebase client needs none.
 */
export function installChunkLoader(): void {
  const meta = document.querySelector<HTMLMetaElement>(`meta[name="${COMMON_CHUNK_META_NAME}"]`);
  const commonChunk = meta && loadScript(meta.content);
  (globalThis as { __loadBundleAsync?: LoadChunk }).__loadBundleAsync ??= async (path) => {
    if (!path.includes('/appClient-')) await commonChunk;
    await loadScript(path);
  };
}
