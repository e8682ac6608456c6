export const DEV_SUPPORT_EMAIL = "support@example.com";
