// Expo's global typings declare any other environment variable without a type.
declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    EXPO_PUBLIC_ACADEMY_NAME?: string;
    EXPO_PUBLIC_FIREBASE_API_KEY?: string;
    EXPO_PUBLIC_FIREBASE_PROJECT_ID?: string;
    EXPO_PUBLIC_OIDC_ANDROID_CLIENT_ID?: string;
    EXPO_PUBLIC_OIDC_IOS_CLIENT_ID?: string;
    EXPO_PUBLIC_OIDC_ISSUER?: string;
    EXPO_PUBLIC_OIDC_REDIRECT_URI?: string;
  }
}
