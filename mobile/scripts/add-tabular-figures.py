"""Writes assets/fonts: League Spartan with a `tnum` feature, which it lacks and columns of money need.

Run it from mobile/, with fontTools installed: python3 scripts/add-tabular-figures.py
"""

from pathlib import Path
from shutil import copyfile

from fontTools.otlLib.builder import buildLookup, buildSingleSubstSubtable
from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont
from fontTools.ttLib.tables import otTables

SOURCE = Path("../node_modules/@expo-google-fonts/league-spartan")
OUTPUT = Path("assets/fonts")
WEIGHTS = ["400Regular", "500Medium", "600SemiBold"]
# Of 2,000 to the em. It is the same in every weight, so that a bold total stands under its column.
DIGIT_WIDTH = 1120


def add_centred_copy(font, name):
    advance, bearing = font["hmtx"][name]
    shift = (DIGIT_WIDTH - advance) // 2
    pen = TTGlyphPen(font.getGlyphSet())
    pen.addComponent(name, (1, 0, 0, 1, shift, 0))
    copy = f"{name}.tf"
    font["glyf"][copy] = pen.glyph()
    font["hmtx"][copy] = (DIGIT_WIDTH, bearing + shift)
    return copy


def add_feature(gsub, tag, substitutions):
    lookups, features = gsub.LookupList.Lookup, gsub.FeatureList.FeatureRecord
    record = otTables.FeatureRecord()
    record.FeatureTag, record.Feature = tag, otTables.Feature()
    record.Feature.FeatureParams, record.Feature.LookupListIndex = None, [len(lookups)]
    for script in (each.Script for each in gsub.ScriptList.ScriptRecord):
        for language in [script.DefaultLangSys, *(each.LangSys for each in script.LangSysRecord)]:
            language.FeatureIndex.append(len(features))
    lookups.append(buildLookup([buildSingleSubstSubtable(substitutions)]))
    features.append(record)


for weight in WEIGHTS:
    file = f"LeagueSpartan_{weight}.ttf"
    font = TTFont(SOURCE / weight / file, recalcTimestamp=False)
    digits = [font.getBestCmap()[ord(digit)] for digit in "0123456789"]
    add_feature(font["GSUB"].table, "tnum", {name: add_centred_copy(font, name) for name in digits})
    font.setGlyphOrder(font["glyf"].glyphOrder)
    font.save(OUTPUT / file)
copyfile(SOURCE / "LICENSE_FONT", OUTPUT / "OFL.txt")
