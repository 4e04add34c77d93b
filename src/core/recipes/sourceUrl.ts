/** The web address in typed or shared `text`, or `null`. Phones allow only HTTPS, so it uses that. */
export function findPageUrl(text: string): string | null {
  const address =
    /https?:\/\/(\S+)/i.exec(text)?.[1] ??
    /^[^\s/:@]+\.\p{L}{2,}(?:\/\S*)?$/u.exec(text.trim())?.[0];
  return address ? `https://${address}` : null;
}

/** "example.com" for "https://www.example.com/soup", and "" if `url` is not a web address. */
export function getSiteName(url: string): string {
  return /^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(url)?.[1]?.toLowerCase() ?? '';
}
