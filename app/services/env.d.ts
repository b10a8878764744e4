/** react-native-dotenv inlines these from `.env` at build time. */
declare module '@env' {
  export const IMAGERY_URL_TEMPLATE: string | undefined;
  export const IMAGERY_ATTRIBUTION: string | undefined;
  export const IMAGERY_MAX_ZOOM: string | undefined;
  export const ROUTE_SERVER_URL: string | undefined;
}
