const HTTPS_ADDRESS = /^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/;

/** There is no default: a build without an address must not send anyone's position anywhere. */
export function parseServerUrl(setting: string | undefined): string {
  if (!setting || !HTTPS_ADDRESS.test(setting)) {
    throw new Error(
      "Set EVENWAY_SERVER_URL to the server's https:// address and build the app again. For development, use npm run dev:phone.",
    );
  }
  return setting.replace(/\/+$/, '');
}
