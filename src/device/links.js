import { openSettings, openURL } from 'expo-linking';

export const links = {
  /** Resolves to false if no app opens `url`. */
  openUrl: (url) =>
    openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings,
};
