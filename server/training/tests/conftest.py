import pytest
from PIL import Image

from druzy.identification.tests.photos import read_sample_image


@pytest.fixture
def manifest_path(tmp_path):
    """Two photos of amethyst, and one each of citrine, pyrite and a non-stone."""
    read_sample_image("amethyst").save(tmp_path / "amethyst.jpg")
    read_sample_image("amethyst").rotate(90).save(tmp_path / "amethyst-rotated.jpg")
    read_sample_image("citrine").save(tmp_path / "citrine.jpg")
    read_sample_image("pyrite").save(tmp_path / "pyrite.jpg")
    Image.linear_gradient("L").save(tmp_path / "gradient.jpg")
    path = tmp_path / "manifest.csv"
    path.write_text(
        "path,label,split\n"
        "amethyst.jpg,amethyst,train\n"
        "amethyst-rotated.jpg,amethyst,train\n"
        "citrine.jpg,citrine,train\n"
        "pyrite.jpg,pyrite,train\n"
        "gradient.jpg,not-a-stone,train\n"
    )
    return path
