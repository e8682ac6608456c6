from druzy.collection.models import CollectionItem


def get_crystal_name(item: CollectionItem) -> str:
    return item.crystal.name if item.crystal else item.custom_crystal_name


def get_item_name(item: CollectionItem) -> str:
    return item.custom_name or get_crystal_name(item) or "Unidentified stone"
