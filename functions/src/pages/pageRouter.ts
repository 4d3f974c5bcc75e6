/** The public web pages. Their links are relative, so they work under any path prefix. */
import {Router, type Response} from 'express';
import {createHash} from 'node:crypto';
import {requestSchemas} from '../../../lib/Domain/callables';
import type {Dependencies} from '../core/dependencies';
import {parseBody} from '../http/requestBody';
import {readInvitePreview} from '../sharing/getInvitePreview';
import {buildAppleAssociation, buildAssetLinks} from './appLinkFiles';
import {INVITE_PREVIEW_PATH, type InvitePagePreview} from './invitePagePreview';
import {renderDocument, type Page} from './markup/documentMarkup';
import {createInvitePage} from './markup/inviteMarkup';
import {
  createHomePage,
  createPolicyPage,
  NOT_FOUND_PAGE,
} from './markup/staticMarkup';
import {
  POLICY_TITLES,
  readPageAsset,
  SCRIPT_FILE_NAME,
  STYLE_FILE_NAME,
} from './pageAssets';
import type {SiteSettings} from './siteSettings';

export interface PageDependencies {
  getSiteSettings(): SiteSettings;
}

function buildContentSecurityPolicy(css: string): string {
  const cssHash = createHash('sha256').update(css).digest('base64');
  return [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'sha256-${cssHash}'`,
    "connect-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
    "require-trusted-types-for 'script'",
  ].join('; ');
}

async function sendPage(response: Response, page: Page): Promise<void> {
  const css = await readPageAsset(STYLE_FILE_NAME);
  const depth = response.req.path.split('/').length - 2;
  response
    .set('Content-Security-Policy', buildContentSecurityPolicy(css))
    .send(renderDocument(page, css, '../'.repeat(depth) || './'));
}

export function createPageRouter(
  dependencies: Dependencies & PageDependencies,
): Router {
  const {getSiteSettings, clock} = dependencies;
  const router = Router({strict: true});

  router.get('/', (_request, response) =>
    sendPage(response, createHomePage(getSiteSettings())),
  );
  router.get('/join', (_request, response) =>
    sendPage(response, createInvitePage(getSiteSettings())),
  );
  // Browsers keep the fragment across a redirect.
  router.get('/join/', (_request, response) => response.redirect('../join'));
  router.get(`/${SCRIPT_FILE_NAME}`, async (_request, response) => {
    response
      .type('js')
      .set('Cache-Control', 'no-cache')
      .send(await readPageAsset(SCRIPT_FILE_NAME));
  });
  router.post(`/${INVITE_PREVIEW_PATH}`, async (request, response) => {
    const {token} = parseBody(requestSchemas.getInvitePreview, request);
    const preview = await readInvitePreview(dependencies, token);
    response.json({
      ...preview,
      nowMs: clock.getNowMs(),
    } satisfies InvitePagePreview);
  });

  for (const [name, title] of Object.entries(POLICY_TITLES)) {
    router.get(`/${name}`, async (_request, response) => {
      const html = await readPageAsset(`${name}.html`);
      await sendPage(
        response,
        createPolicyPage(title, html, getSiteSettings()),
      );
    });
  }

  router.get('/.well-known/apple-app-site-association', (_request, response) =>
    response.json(buildAppleAssociation(getSiteSettings())),
  );
  router.get('/.well-known/assetlinks.json', (_request, response) =>
    response.json(buildAssetLinks(getSiteSettings())),
  );

  router.use((_request, response) =>
    sendPage(response.status(404), NOT_FOUND_PAGE),
  );
  return router;
}
