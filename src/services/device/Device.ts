/** Small effects of the operating system. */
export interface Device {
  /** The user's preferred languages as ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  isOnline(): Promise<boolean>;
  /** Opens an `https:` or `mailto:` URL outside the app. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  playSuccessHaptic(): void;
  hideSplashScreen(): void;
}
