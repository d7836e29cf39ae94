declare module '*.woff2' {
  /** Metro resolves a font import to the file's URL on the web. */
  const url: string;
  export default url;
}
