from pathlib import Path

from druzy.core.starter_content import read_yaml
from druzy.vendors.loader import load_vendors

SAMPLE_VENDORS_PATH = Path(__file__).with_suffix(".yaml")


def load_sample_data() -> None:
    load_vendors(read_yaml(SAMPLE_VENDORS_PATH))
