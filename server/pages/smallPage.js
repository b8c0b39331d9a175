import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const eta = new Eta({
  views: fileURLToPath(new URL('.', import.meta.url)),
  cache: true,
});

/** A stand-in for someone else's page looks unlike ours, as the real one would. */
export const THEMES = {
  ours: { page: '#faf3e1', accent: '#1a1a2e' },
  provider: { page: '#eef2f7', accent: '#1d4ed8' },
};

/**
 * A page that needs no other file: `brand` and `heading`, then any of `amount`, `text`,
 * a form of `fields` and `buttons`, a `link` (followed by itself if `automatic`) and a `note`.
 */
export const sendSmallPage = (reply, page) =>
  reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(eta.render('smallPage', page));
