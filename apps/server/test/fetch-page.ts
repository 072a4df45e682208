import { decodeHTML } from 'entities';

/** Fetches a public page without a session. */
export async function fetchPage(server: { url: string }, path: string) {
  const response = await fetch(server.url + path);
  const html = await response.text();
  const findDecoded = (pattern: RegExp) => decodeHTML(html.match(pattern)?.[1] ?? '');
  return {
    status: response.status,
    headers: response.headers,
    html,
    /** The text of the body, with each sequence of whitespace as one space. */
    text: decodeHTML(html.replace(/<head>[^]*<\/head>|<[^>]*>/g, ' ')).replace(/\s+/g, ' '),
    heading: findDecoded(/<h1[^>]*>([^<]*)<\/h1>/),
    links: [...html.matchAll(/<a [^>]*href="([^"]*)"/g)].map((match) => decodeHTML(match[1])),
    getMetaContent: (name: string) => findDecoded(new RegExp(`<meta (?:property|name)="${name}" content="([^"]*)">`)),
  };
}
