def patch_crystal(client, crystal, **fields):
    return client.patch(f"/crystals/{crystal.id}", {"updatedAt": crystal.updated_at, **fields})
