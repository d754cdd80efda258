export const SMALL_PHONE = { width: 320, height: 640 };
export const SMALL_DARK_ENGLISH = { ...SMALL_PHONE, isDark: true, language: 'en' };
export const LONG_NAME = 'Marie-Bénédicte Kouadio N’Guessan-Ouattara';
