import { PERIODS, type Period } from '../routine/routine';

export const URL_SCHEME = 'basin';

export type Link =
  | { target: 'today' | 'streak' | 'settings' }
  /** `routine` opens a new runner, `resume` returns to an open one, and `log` asks to log it. */
  | { target: 'routine' | 'resume' | 'log'; period: Period };

const LINKS: readonly Link[] = [
  { target: 'today' },
  { target: 'streak' },
  { target: 'settings' },
  ...PERIODS.flatMap((period): Link[] => [
    { target: 'routine', period },
    { target: 'resume', period },
    { target: 'log', period },
  ]),
];

export function formatLink(link: Link): string {
  const path = 'period' in link ? `${link.target}/${link.period.toLowerCase()}` : link.target;
  return `${URL_SCHEME}://${path}`;
}

/** Ignores case, a trailing slash, the query and the fragment. Returns null for any other `url`. */
export function parseLink(url: string): Link | null {
  const [address = ''] = url.trim().toLowerCase().split(/[?#]/, 1);
  return LINKS.find((link) => formatLink(link) === address.replace(/\/$/, '')) ?? null;
}
