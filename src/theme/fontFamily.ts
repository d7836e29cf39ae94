/** Phones embed Inter at build time. */
export const fontFamily = 'Inter';
