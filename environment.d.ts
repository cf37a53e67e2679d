// Expo types every other variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    API_URL?: string;
    CHROMIUM_PATH?: string;
    PATH?: string;
  }
}
