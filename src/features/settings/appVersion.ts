/** A test keeps this equal to package.json, which an import would add to the bundle whole. */
export const APP_VERSION = '1.0.0';
