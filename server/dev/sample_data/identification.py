from dev.sample_data.accounts import SUBSCRIBER_EMAIL
from dev.sample_data.sample_photos import create_sample_photo
from druzy.accounts.models import User
from druzy.guide.models import Crystal
from druzy.identification.feedback import record_choice
from druzy.identification.jobs import process_identification

SAMPLE_SLUGS = [
    "citrine",
    "fluorite",
    "malachite",
    "pyrite",
    "turquoise",
    "rose-quartz",
    "amethyst",
]


def load_sample_data() -> None:
    """Run the real model on the sample drawings, for a history and the editor's statistics."""
    subscriber = User.objects.get(email=SUBSCRIBER_EMAIL)
    if subscriber.identifications.exists():
        return

    for crystal in Crystal.objects.filter(slug__in=SAMPLE_SLUGS):
        photo = create_sample_photo(subscriber, crystal.slug)
        identification = subscriber.identifications.create(photo=photo)
        process_identification(identification.id)
        record_choice(identification, crystal)
