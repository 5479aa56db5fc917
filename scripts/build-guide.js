import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { isStale, root } from './checkout.js';

const GUIDE = 'docs/app/huong-dan.md';
const TEMPLATE = 'scripts/guide.html';
const PAGE = 'mobile/dist/huong-dan.html';
const FILES = 'assets/guide';

const read = (path) => readFileSync(join(root, path), 'utf8');

/** Copies a file that `source` links to beside the web app, and gives its address. The hash lets browsers keep it. */
function publish(source, link) {
  const content = readFileSync(join(root, source, '..', link));
  const { name, ext } = parse(link);
  const address = `/${FILES}/${name}.${createHash('md5').update(content).digest('hex')}${ext}`;
  writeFileSync(join(root, 'mobile/dist', address), content);
  return address;
}

/** Makes the merchants' guide a page with no script. It comes after the web app, whose build empties the folder. */
export async function buildGuideIfStale() {
  if (!isStale(PAGE, [GUIDE, TEMPLATE, 'docs/images'])) return;
  const { Marked } = await import('marked');
  const { gfmHeadingId } = await import('marked-gfm-heading-id');
  rmSync(join(root, 'mobile/dist', FILES), { recursive: true, force: true });
  mkdirSync(join(root, 'mobile/dist', FILES), { recursive: true });
  const markdown = new Marked(gfmHeadingId(), {
    walkTokens(token) {
      if (token.type === 'image') token.href = publish(GUIDE, token.href);
    },
  });
  const page = read(TEMPLATE)
    .replace(/(?<=url\(')[^']+/g, (font) => publish(TEMPLATE, font))
    .replace('<!-- guide -->', () => markdown.parse(read(GUIDE)));
  writeFileSync(join(root, PAGE), page);
}
