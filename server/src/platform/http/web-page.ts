import { LOCALES, type Language } from '@kitesurf/domain/rider';
import type { FastifyReply, FastifyRequest } from 'fastify';

const STYLES = `
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif }
  body { margin: 0; background: light-dark(#F4F7F8, #0A1A22); color: light-dark(#0B2530, #EAF3F6) }
  main { max-width: 26rem; margin: 12vh auto; padding: 0 1.25rem }
  h1 { line-height: 1.2 }
  label { display: block; margin: 1rem 0; font-weight: 600 }
  input, .action { box-sizing: border-box; display: block; width: 100%; padding: .75rem 1rem }
  input, .action { border: 1px solid #7C919B; border-radius: .875rem; font: inherit }
  .action { border: 0; background: #08707F; color: #FFF; text-align: center; text-decoration: none }
  [role=alert] { color: light-dark(#B3261E, #FF9D92); font-weight: 600 }`;

export function getPageLanguage(request: FastifyRequest): Language {
  return request.headers['accept-language']?.toLowerCase().startsWith('pt') ? 'pt' : 'en';
}

/** `title` and `bodyHtml` are not escaped: pages contain no text written by riders. */
export function sendWebPage(reply: FastifyReply, title: string, bodyHtml: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="${LOCALES[getPageLanguage(reply.request)]}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · Kitesurf Community</title>
<style>${STYLES}</style>
<main><p>Kitesurf Community</p><h1>${title}</h1>${bodyHtml}</main>
</html>`);
}
