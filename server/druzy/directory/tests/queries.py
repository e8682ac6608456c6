def list_names(client, **query):
    return [listing["name"] for listing in client.get("/listings", query).json()["results"]]
