declare module '@env' {
  export const LOPIN_API_URL: string | undefined;
  export const LOPIN_DEV_API_URL: string | undefined;
}
