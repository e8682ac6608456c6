from functools import partial

import pytest

from druzy.community.tests.factories import ReportFactory
from druzy.community.tests.requests import (
    create_clients,
    get_post,
    list_ids,
    send_report,
    send_reports,
)
from druzy.core.tests.concurrency import run_concurrently


@pytest.mark.parametrize(("reporter_count", "expected_status"), [(2, "visible"), (3, "hidden")])
def test_three_reporters_hide_post(author_client, post, reporter_count, expected_status):
    send_reports(create_clients(reporter_count), post)

    assert get_post(author_client, post)["status"] == expected_status


def test_one_user_reporting_three_times_hides_nothing(api_client, collector_client, post):
    send_reports([collector_client] * 3, post)

    assert list_ids(api_client) == [post.id]


@pytest.mark.django_db(transaction=True)
def test_three_concurrent_reports_hide_post(api_client, post):
    run_concurrently([partial(send_report, client, post) for client in create_clients(3)])

    assert list_ids(api_client) == []


def test_repeat_of_report_that_hid_post_succeeds(collector_client, post):
    ReportFactory.create_batch(2, post=post)
    send_report(collector_client, post)

    assert send_report(collector_client, post).status_code == 204


def test_post_disappears_for_its_reporter_at_once(collector_client, post):
    send_report(collector_client, post)

    assert list_ids(collector_client) == []


def test_author_cannot_report_own_post(author_client, post):
    assert send_report(author_client, post).json()["code"] == "validation_error"


def test_unknown_reason_is_refused(collector_client, post):
    assert "reason" in send_report(collector_client, post, "boring").json()["fields"]


def test_earlier_reporters_do_not_count_after_restore(editor_client, post):
    clients = create_clients(3)
    send_reports(clients, post)
    editor_client.post(f"/posts/{post.id}/restore")

    send_reports(clients + create_clients(2), post)

    assert get_post(editor_client, post)["status"] == "visible"


def test_three_new_reporters_hide_restored_post(editor_client, post):
    ReportFactory.create_batch(3, post=post, is_resolved=True)

    send_reports(create_clients(3), post)

    assert get_post(editor_client, post)["status"] == "hidden"


def test_deleted_accounts_report_is_not_counted(collector_client, editor_client, post):
    ReportFactory(post=post)
    send_report(collector_client, post)

    collector_client.delete("/account")

    assert get_post(editor_client, post)["reportCount"] == 1
