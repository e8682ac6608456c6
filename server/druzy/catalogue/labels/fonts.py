"""Sets users' text in embedded fonts. PDF's built-in ones cover only Western European letters."""

from functools import cache
from importlib.resources import files
from itertools import groupby
from xml.sax.saxutils import escape

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = files("weblate_fonts") / "static" / "weblate_fonts"
REGULAR_FONT = "source-sans/ttf/SourceSans3-Regular.ttf"
BOLD_FONT = "source-sans/ttf/SourceSans3-Bold.ttf"
# Other scripts and symbols, then Chinese, Japanese and Korean. Each loads when a label needs it.
FALLBACK_FONTS = [f"kurinto/ttf/KurintoSans{script}-Rg.ttf" for script in ["", "SC", "JP", "KR"]]


def build_markup(text: str, preferred_font: str) -> str:
    """Return escaped Paragraph markup. A character that no font has is left out."""
    runs = groupby(text, key=lambda character: find_font(character, preferred_font))
    return "".join(
        f'<font name="{font_name}">{escape("".join(characters))}</font>'
        for font_name, characters in runs
        if font_name is not None
    )


def find_font(character: str, preferred_font: str) -> str | None:
    for font_name in [preferred_font, *FALLBACK_FONTS]:
        if ord(character) in load_font(font_name).face.charToGlyph:
            return font_name
    return None


@cache
def load_font(font_name: str) -> TTFont:
    font = TTFont(font_name, str(FONT_DIRECTORY / font_name))
    pdfmetrics.registerFont(font)
    return font
