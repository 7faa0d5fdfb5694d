/** What a preview page's address says. With no phone named, it is the front page. */
export interface PreviewAddress {
  phone?: string;
  /** The server that onboarding offers, in place of the one that `npm run dev` started. */
  server?: string;
  /** The phone waits to be switched on. */
  isOff?: boolean;
}

export function readAddress(search: string): PreviewAddress {
  const query = new URLSearchParams(search);
  return { phone: query.get('phone') ?? undefined, server: query.get('server') ?? undefined, isOff: query.has('off') };
}

export function writeAddress({ phone, server, isOff }: PreviewAddress): string {
  const query = new URLSearchParams({ ...(phone && { phone }), ...(server && { server }), ...(isOff && { off: '' }) });
  return query.size > 0 ? `/?${query}` : '/';
}
