const DEFAULT_SCHEMES = ['https', 'tel'];

/** Returns a feed's URL if the app may open it: its scheme is https, tel or one of `extraSchemes`. */
export function filterUrl(
  url: string | null | undefined,
  extraSchemes: string[] = [],
): string | null {
  const parsedUrl = URL.parse(url ?? '');
  const scheme = parsedUrl?.protocol.slice(0, -1) ?? '';
  return parsedUrl && [...DEFAULT_SCHEMES, ...extraSchemes].includes(scheme)
    ? parsedUrl.href
    : null;
}
