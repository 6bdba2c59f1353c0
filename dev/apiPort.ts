/** Read by the app and by the script that starts its server. */
export const DEV_API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT || '8000';
