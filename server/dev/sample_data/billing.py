from dev.fake_store.services import purchase_plan
from dev.sample_data.accounts import SUBSCRIBER_EMAIL
from druzy.accounts.models import Plan, User
from druzy.billing.services import refresh_plan


def load_sample_data() -> None:
    subscriber = User.objects.get(email=SUBSCRIBER_EMAIL)
    if not subscriber.has_unlimited_plan:
        purchase_plan(subscriber, Plan.YEARLY)
        refresh_plan(subscriber.id)
