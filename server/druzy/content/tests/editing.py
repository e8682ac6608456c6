def patch_article(client, article, **fields):
    return client.patch(f"/articles/{article.id}", {"updatedAt": article.updated_at, **fields})


def patch_horoscope(client, horoscope, **fields):
    return client.patch(
        f"/horoscopes/{horoscope.id}", {"updatedAt": horoscope.updated_at, **fields}
    )
