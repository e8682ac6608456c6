"""Fits a label's text into its box: first with smaller type, then by shortening it."""

import unicodedata
from dataclasses import dataclass

from django.utils.text import Truncator
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Paragraph

from druzy.catalogue.labels.fonts import BOLD_FONT, REGULAR_FONT, build_markup
from druzy.catalogue.names import get_crystal_name, get_item_name
from druzy.collection.models import CollectionItem

LINE_SPACING = 1.15
# Scale of the type, and characters per block. At 0.7 the smallest text is 5.6 points.
FITTING_STEPS = [
    *((scale, 200) for scale in (1, 0.9, 0.8, 0.7)),
    *((0.7, max_length) for max_length in range(180, 0, -20)),
]


@dataclass(frozen=True)
class TextBlock:
    text: str
    font_name: str
    font_size: float

    def build_paragraph(self, scale: float, max_length: int) -> Paragraph:
        text = unicodedata.normalize("NFC", " ".join(self.text.split()))
        font_size = self.font_size * scale
        style = ParagraphStyle("label", fontSize=font_size, leading=font_size * LINE_SPACING)
        return Paragraph(build_markup(Truncator(text).chars(max_length), self.font_name), style)


def list_text_blocks(item: CollectionItem) -> list[TextBlock]:
    name = get_item_name(item)
    crystal_name = get_crystal_name(item)
    blocks = [
        TextBlock(f"No. {item.catalogue_number}", BOLD_FONT, 8),
        TextBlock(name, BOLD_FONT, 12),
        TextBlock("" if crystal_name.lower() == name.lower() else crystal_name, REGULAR_FONT, 9),
        TextBlock(item.locality, REGULAR_FONT, 8),
    ]
    return [block for block in blocks if block.text]


def fit_paragraphs(item: CollectionItem, width: float, height: float) -> list[Paragraph]:
    """Return the label's paragraphs, wrapped to `width` and together at most `height` tall."""
    blocks = list_text_blocks(item)
    for scale, max_length in FITTING_STEPS:
        paragraphs = [block.build_paragraph(scale, max_length) for block in blocks]
        if sum(paragraph.wrap(width, height)[1] for paragraph in paragraphs) <= height:
            break
    return paragraphs
