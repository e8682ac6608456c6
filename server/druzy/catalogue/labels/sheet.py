"""Draws labels on pages that match common adhesive sheets."""

import io
from collections.abc import Iterable
from dataclasses import dataclass
from threading import Lock

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.units import inch, mm
from reportlab.pdfgen.canvas import Canvas

from druzy.catalogue.choices import PaperSize
from druzy.catalogue.labels.qr_code import draw_qr_code
from druzy.catalogue.labels.text import fit_paragraphs
from druzy.collection.models import CollectionItem

# The padding is also the QR code's quiet zone, which must be four modules wide.
PADDING = 2.8 * mm
QR_CODE_SIZE = 17 * mm
OUTLINE_GREY = 0.8

# ReportLab's fonts are global, and embedding one moves its shared file position.
render_lock = Lock()


@dataclass(frozen=True)
class SheetLayout:
    """A grid of labels, centred on the page. Lengths are in points."""

    page_size: tuple[float, float]
    column_count: int
    row_count: int
    label_width: float
    label_height: float
    column_gap: float

    def locate_label(self, index: int) -> tuple[float, float]:
        """Return the lower left corner of the page's label at `index`."""
        row_index, column_index = divmod(index, self.column_count)
        page_width, page_height = self.page_size
        column_pitch = self.label_width + self.column_gap
        left = (page_width - self.column_count * column_pitch + self.column_gap) / 2
        top = (page_height + self.row_count * self.label_height) / 2
        return left + column_index * column_pitch, top - (row_index + 1) * self.label_height


LAYOUTS = {
    # Avery L7160
    PaperSize.A4: SheetLayout(A4, 3, 7, 63.5 * mm, 38.1 * mm, column_gap=2.54 * mm),
    # Avery 5160
    PaperSize.LETTER: SheetLayout(LETTER, 3, 10, 2.625 * inch, inch, column_gap=0.125 * inch),
}


def render_labels(items: Iterable[CollectionItem], paper_size: PaperSize) -> bytes:
    layout = LAYOUTS[paper_size]
    output = io.BytesIO()
    canvas = Canvas(output, pagesize=layout.page_size)
    canvas.setTitle("Druzy labels")
    # "Fit to page" would shift the labels off their stickers.
    canvas.setViewerPreference("PrintScaling", "None")

    for item_index, item in enumerate(items):
        label_index = item_index % (layout.column_count * layout.row_count)
        if item_index > 0 and label_index == 0:
            canvas.showPage()
        canvas.saveState()
        canvas.translate(*layout.locate_label(label_index))
        draw_label(canvas, item, layout.label_width, layout.label_height)
        canvas.restoreState()
    with render_lock:
        canvas.save()
    return output.getvalue()


def draw_label(canvas: Canvas, item: CollectionItem, width: float, height: float) -> None:
    # A guide for cutting labels out of plain card.
    canvas.setStrokeGray(OUTLINE_GREY)
    canvas.setLineWidth(0.25)
    canvas.roundRect(0, 0, width, height, radius=2 * mm)

    qr_code_x, qr_code_y = width - PADDING - QR_CODE_SIZE, (height - QR_CODE_SIZE) / 2
    draw_qr_code(canvas, f"druzy://items/{item.id}", qr_code_x, qr_code_y, QR_CODE_SIZE)

    paragraphs = fit_paragraphs(item, width - QR_CODE_SIZE - 3 * PADDING, height - 2 * PADDING)
    y = (height + sum(paragraph.height for paragraph in paragraphs)) / 2
    for paragraph in paragraphs:
        y -= paragraph.height
        paragraph.drawOn(canvas, PADDING, y)
