declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_BUGSNAG_KEY?: string;
    EXPO_PUBLIC_BUGSNAG_URL?: string;
  }
}
