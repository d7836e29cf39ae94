// A lazy chunk of the site. It imports nothing of the app's, which would move to the common chunk.
export { strFromU8, unzipSync, zipSync } from 'fflate';
export { default as readXlsxFile } from 'read-excel-file/universal';
