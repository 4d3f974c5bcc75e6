/** The frame of every page. No markup holds user text: the browser script sets it as `textContent`. */
import {DARK_COLOURS, LIGHT_COLOURS} from '../../../../styles/colours';
import {APP_ICON} from './sharedMarkup';

export interface Page {
  title: string;
  description: string;
  /** The `main` element. */
  html: string;
}

/** `rootPath` leads from the requested path to the site's root, such as `./`. */
export function renderDocument(page: Page, css: string, rootPath: string) {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" media="(prefers-color-scheme: light)" content="${LIGHT_COLOURS.background}">
  <meta name="theme-color" media="(prefers-color-scheme: dark)" content="${DARK_COLOURS.background}">
  <title>${page.title} · Countalong</title>
  <meta name="description" content="${page.description}">
  <meta property="og:site_name" content="Countalong">
  <meta property="og:title" content="${page.title}">
  <meta property="og:description" content="${page.description}">
  <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(APP_ICON)}">
  <style>${css}</style>
</head>
<body>
  <header><a class="brand" href="${rootPath}">${APP_ICON}Countalong</a></header>
  ${page.html}
  <footer>
    <a href="${rootPath}privacy">Privacy</a>
    <a href="${rootPath}terms">Terms</a>
    <a href="${rootPath}delete-data">Delete your data</a>
  </footer>
</body>
</html>`;
}
