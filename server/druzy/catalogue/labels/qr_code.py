from itertools import groupby

import numpy as np
import zxingcpp
from reportlab.pdfgen.canvas import Canvas


def draw_qr_code(canvas: Canvas, text: str, x: float, y: float, size: float) -> None:
    """Draw the code as one vector path, with its lower left corner at (`x`, `y`)."""
    modules = encode_modules(text)
    path = canvas.beginPath()
    for row_index, row in enumerate(reversed(modules)):
        column_index = 0
        for is_dark, run in groupby(row):
            run_length = len(list(run))
            if is_dark:
                path.rect(column_index, row_index, run_length, 1)
            column_index += run_length

    canvas.saveState()
    canvas.translate(x, y)
    canvas.scale(size / len(modules), size / len(modules))
    canvas.drawPath(path, stroke=0, fill=1)
    canvas.restoreState()


def encode_modules(text: str) -> list[list[bool]]:
    """Return the code's rows, True where dark. ReportLab's own encoder takes 14 ms for a code."""
    barcode = zxingcpp.create_barcode(text, zxingcpp.BarcodeFormat.QRCode, ec_level="M")
    pixels = np.asarray(barcode.to_image(add_quiet_zones=False))
    modules: list[list[bool]] = (pixels == 0).tolist()
    return modules
