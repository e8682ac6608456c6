def test_purchase_can_be_read_back(collector_client):
    collector_client.put("/dev/subscription", {"plan": "yearly"})

    subscription = collector_client.get("/dev/subscription").json()
    assert (subscription["plan"], subscription["status"]) == ("yearly", "active")


def test_user_without_purchase_has_no_subscription(collector_client):
    assert collector_client.get("/dev/subscription").json() == {"plan": "free", "status": "none"}


def test_purchase_leaves_plan_unchanged_until_refresh(collector_client):
    collector_client.put("/dev/subscription", {"plan": "monthly"})

    assert collector_client.get("/account").json()["plan"] == "free"


def test_cancellation_restores_limits_on_refresh(collector_client):
    collector_client.put("/dev/subscription", {"plan": "monthly"})

    collector_client.delete("/dev/subscription")

    user = collector_client.post("/plan/refresh").json()
    assert (user["planStatus"], user["itemLimit"]) == ("canceled", 25)
