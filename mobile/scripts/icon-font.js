// Ionicons has 1,300 icons and weighs 211 KB gzipped. The web build carries only those that the source names.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const subsetFont = require('subset-font');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE = join(__dirname, '../src');
const OUTPUT = join(__dirname, '../assets/generated/Ionicons.ttf');

async function writeIconFont() {
  const glyphs = require(`${VENDOR}/glyphmaps/Ionicons.json`);
  const quotedWords = readdirSync(SOURCE, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(join(SOURCE, file), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []);
  const codes = quotedWords.filter((word) => Object.hasOwn(glyphs, word)).map((word) => glyphs[word]);
  const whole = readFileSync(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  mkdirSync(dirname(OUTPUT), { recursive: true });
  writeFileSync(OUTPUT, await subsetFont(whole, String.fromCodePoint(...codes), { targetFormat: 'sfnt' }));
  return OUTPUT;
}

module.exports = { writeIconFont };
