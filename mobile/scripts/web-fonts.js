// The web build carries its fonts as WOFF2, with only the letters of its languages and the icons that the source names.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { basename, join } = require('node:path');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE = join(__dirname, '../src');
const TYPEFACE = join(__dirname, '../assets/fonts');
const OUTPUT = join(__dirname, '../assets/generated');

const span = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
/** Western European, Vietnamese whether composed or not, then punctuation, currencies and signs. */
const LETTERS = `${span(0x20, 0xff)}ĂăĐđĨĩŨũƠơƯư${span(0x1ea0, 0x1ef9)}${span(0x300, 0x36f)}${span(0x2000, 0x22ff)}`;

/** The web's copy of a font or of the icons' names, and undefined for any other import. */
function webCopyOf(path) {
  if (!/\/(?:Ionicons\.(?:ttf|json)|LeagueSpartan_\w+\.ttf)$/.test(path)) return undefined;
  return join(OUTPUT, basename(path).replace('.ttf', '.woff2'));
}

function namedIcons() {
  const quotedWords = new Set(
    readdirSync(SOURCE, { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap((file) => readFileSync(join(SOURCE, file), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []),
  );
  const icons = Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`));
  return Object.fromEntries(icons.filter(([name]) => quotedWords.has(name)));
}

async function writeFont(path, characters) {
  const font = await require('subset-font')(readFileSync(path), characters, { targetFormat: 'woff2' });
  writeFileSync(webCopyOf(`/${basename(path)}`), font);
}

async function writeWebFonts() {
  mkdirSync(OUTPUT, { recursive: true });
  const icons = namedIcons();
  writeFileSync(webCopyOf('/Ionicons.json'), JSON.stringify(icons));
  await writeFont(
    require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`),
    String.fromCodePoint(...Object.values(icons)),
  );
  for (const file of readdirSync(TYPEFACE).filter((name) => name.endsWith('.ttf')))
    await writeFont(join(TYPEFACE, file), LETTERS);
}

/**
 * The page asks for the fonts beside its script rather than after it. It declares them too, under the id by which
 * expo-font knows them as loaded, so that the first screen need not wait for that library's polling.
 */
function declareFonts(dist) {
  const urls = readdirSync(dist, { recursive: true })
    .filter((path) => path.endsWith('.woff2'))
    .map((path) => `/${path.replaceAll('\\', '/')}`);
  const familyOf = (url) => basename(url).split('.')[0].replace('Ionicons', 'ionicons');
  const links = urls.map((url) => `<link rel="preload" href="${url}" as="font" crossorigin>`);
  const faces = urls.map((url) => `@font-face{font-family:${familyOf(url)};src:url(${url})}`);
  const head = `${links.join('')}<style id="expo-generated-fonts">${faces.join('')}</style>`;
  const page = join(dist, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${head}</head>`));
}

module.exports = { declareFonts, webCopyOf, writeWebFonts };
