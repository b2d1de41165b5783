import path from 'node:path';

import { fastifyStatic } from '@fastify/static';
import { handOverUrls, type Language, LANGUAGES } from '@school-timetable/api';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod';

import { DELETION_WORDS } from '../accounts/deletionWords';
import { LINK_WORDS } from '../accounts/linkWords';
import { LINK_PAGE_PATH } from '../accounts/magicLinks';
import { parseOrRefuse, refusal } from '../refusal';

// The token goes into the page, so it may hold nothing that HTML would read.
const linkQuery = z.object({
  token: z.string().regex(/^[\w-]{43}$/, 'is not whole; open the link exactly as the mail gives it'),
  language: z.enum(LANGUAGES).catch('en'),
});

const deletionQuery = z.object({ language: z.enum(LANGUAGES).optional().catch(undefined) });

/** `links` are pairs of an address and its label. Nothing in a page is escaped, so none of it may be a user's text. */
type Page = { language: Language; title: string; paragraphs: string[]; links: [string, string][] };

const htmlOf = ({ language, title, paragraphs, links }: Page): string => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  :root { color-scheme: light dark; --page: #fff; --accent: #0b7a75 }
  @media (prefers-color-scheme: dark) { :root { --page: #2b2b2b; --accent: #1bd0c9 } }
  body { max-width: 22rem; margin: 10vh auto 0; padding: 20px; background: var(--page); text-align: center;
    font: 1rem/1.5 system-ui, sans-serif }
  h1 { font-size: 1.3rem }
  a { display: block; margin-top: 16px; padding: 12px; border: 1px solid; border-radius: 3px; color: var(--accent);
    font-weight: 600; text-decoration: none }
  a:active { opacity: 0.6 }
</style>
<main>
  <h1>${title}</h1>
  ${paragraphs.map((text) => `<p>${text}</p>`).join('')}
  ${links.map(([address, label]) => `<a href="${address}">${label}</a>`).join('')}
</main>
</html>`;

const sendPage = (reply: FastifyReply, page: Page): FastifyReply =>
  reply
    .type('text/html; charset=utf-8')
    .headers({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'",
    })
    .send(htmlOf(page));

/** A magic link's page, which leaves the link unused, the page on deleting an account, and the web build of the app. */
export const addPages = (app: FastifyInstance, webRoot: string | undefined): void => {
  app.get(LINK_PAGE_PATH, (request, reply) => {
    const { token, language } = parseOrRefuse(linkQuery, request.query);
    const { title, terms, openApp, openWeb } = LINK_WORDS[language];
    const { phone, web } = handOverUrls(token);
    const links: Page['links'] = [[phone, openApp]];
    if (webRoot) links.push([web, openWeb]);
    return sendPage(reply, { language, title, paragraphs: [terms], links });
  });

  app.get('/delete-account', (request, reply) => {
    const preferred = LANGUAGES.find((each) => request.headers['accept-language']?.startsWith(each));
    const language = parseOrRefuse(deletionQuery, request.query).language ?? preferred ?? 'en';
    const { title, steps, erased, kept, billing, openWeb } = DELETION_WORDS[language];
    const links: Page['links'] = [['/', openWeb]];
    for (const other of LANGUAGES)
      if (other !== language) links.push([`?language=${other}`, DELETION_WORDS[other].ownName]);
    return sendPage(reply, { language, title, paragraphs: [steps, erased, kept, billing], links });
  });

  if (webRoot) app.register(fastifyStatic, { root: path.resolve(webRoot), dotfiles: 'ignore' });

  app.setNotFoundHandler((request, reply) => {
    // The app's own addresses, such as /sign-in, are no files.
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webRoot && wantsPage) return reply.sendFile('index.html');
    throw refusal('notFound', 'There is no such call or file.');
  });
};
